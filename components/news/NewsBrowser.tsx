import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { CircleButton } from "@/components/ui/CircleButton";
import { ScreenContent } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useFeedRefresh } from "@/hooks/useFeedRefresh";
import { type StoryFilter, useFilteredStories } from "@/hooks/useFilteredStories";
import { useIsOnline } from "@/hooks/useQuote";
import { useRuntime } from "@/hooks/useRuntime";
import { useStories } from "@/hooks/useStories";
import { markStoriesRead } from "@/stores/news/markStoriesRead";
import { NoMatchingStories } from "./NoMatchingStories";
import { NoStories } from "./NoStories";
import { StoryList } from "./StoryList";

const FILTERS: { value: StoryFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "myTickers", label: "My tickers" },
  { value: "unread", label: "Unread" },
];

/** The content of the News tab. */
export function NewsBrowser(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { isRefreshing, requestRefresh } = useFeedRefresh();
  const [filter, setFilter] = useState<StoryFilter>("all");
  const stories = useStories();
  const { filteredStories, matchTickers } = useFilteredStories(stories, filter);
  const hasStories = stories.length > 0;
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={requestRefresh} />;

  return (
    <>
      <TabHeader title="News">
        {filter === "unread" && filteredStories.length > 0 && (
          <CircleButton
            icon="check-all"
            label="Mark all as read"
            onPress={() => markStoriesRead(runtime, filteredStories)}
          />
        )}
        <CircleButton icon="refresh" label="Refresh" onPress={requestRefresh} />
        <CircleButton
          icon="rss"
          label="Manage feeds"
          onPress={() => router.push("/settings/feeds")}
        />
      </TabHeader>
      <View style={styles.controls}>
        <ChipGroup>
          {FILTERS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipGroup>
        {hasStories && !isOnline && (
          <View style={styles.banner}>
            <Banner icon="cloud-off-outline" text="You're offline" detail="Saved headlines" />
          </View>
        )}
      </View>
      {filteredStories.length > 0 ? (
        <StoryList
          key={filter}
          stories={filteredStories}
          matchTickers={matchTickers}
          refreshControl={refreshControl}
        />
      ) : (
        <ScreenContent refreshControl={refreshControl}>
          {hasStories ? (
            <NoMatchingStories filter={filter} onShowAll={() => setFilter("all")} />
          ) : (
            <NoStories isRetrying={isRefreshing} onRetry={requestRefresh} />
          )}
        </ScreenContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 2 },
  banner: { paddingTop: 6, paddingBottom: 8 },
});
