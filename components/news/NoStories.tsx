import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useIsOnline } from "@/hooks/useQuote";
import { useStores } from "@/hooks/useRuntime";
import { StoryListSkeleton } from "./StoryListSkeleton";

interface NoStoriesProps {
  isRetrying: boolean;
  onRetry: () => void;
}

/** Says why no feed has a story to show. */
export function NoStories({ isRetrying, onRetry }: NoStoriesProps): ReactElement {
  const router = useRouter();
  const stores = useStores();
  const isOnline = useIsOnline();
  const enabledFeeds = useStore(stores.feeds, (state) => state.feeds).filter(
    (feed) => feed.enabled,
  );
  const statusByFeedId = useStore(stores.news, (state) => state.statusByFeedId);
  const statuses = enabledFeeds.map((feed) => statusByFeedId[feed.id]);
  const openFeeds = (): void => router.push("/settings/feeds");

  if (enabledFeeds.length === 0) {
    return (
      <EmptyState
        icon="rss-off"
        title="All feeds are off"
        message="Turn on an outlet, or add a feed of your own to see its stories here."
      >
        <Button label="Choose feeds" onPress={openFeeds} />
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        iconTone="warning"
        title="You're offline"
        message="The news loads when you reconnect."
      />
    );
  }
  if (statuses.includes(undefined)) return <StoryListSkeleton />;
  if (statuses.every((status) => status?.error)) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        iconTone="warning"
        title="Couldn't load the news"
        message="None of your feeds answered. Check your connection and try again."
      >
        <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
        <Button mode="text" label="Check feeds" onPress={openFeeds} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="newspaper-variant-outline"
      title="No recent stories"
      message="Your feeds have published nothing in the last 7 days."
    >
      <Button label="Choose feeds" onPress={openFeeds} />
    </EmptyState>
  );
}
