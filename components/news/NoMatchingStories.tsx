import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { StoryFilter } from "@/hooks/useFilteredStories";
import { useStores } from "@/hooks/useRuntime";

interface NoMatchingStoriesProps {
  filter: StoryFilter;
  onShowAll: () => void;
}

/** Shown when there are stories, but none passes `filter`. */
export function NoMatchingStories({ filter, onShowAll }: NoMatchingStoriesProps): ReactElement {
  const router = useRouter();
  const hasTickers = useStore(useStores().watchlist, (state) => state.items.length > 0);
  const showAllButton = <Button mode="tonal" label="Show all stories" onPress={onShowAll} />;

  if (filter === "unread") {
    return (
      <EmptyState
        icon="check-all"
        title="You're all caught up"
        message="New stories will appear here."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  if (hasTickers) {
    return (
      <EmptyState
        icon="chart-line"
        title="Nothing on your tickers"
        message="No headline from the last 7 days mentions your watchlist."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="chart-line"
      title="No tickers yet"
      message="Headlines about the tickers in your watchlist will appear here."
    >
      <Button icon="magnify" label="Find a ticker" onPress={() => router.push("/search")} />
    </EmptyState>
  );
}
