import { type ReactElement, useState } from "react";
import { RefreshControl } from "react-native";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenContent } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useFeedRefresh } from "@/hooks/useFeedRefresh";
import { useIsOnline } from "@/hooks/useQuote";
import { useStores } from "@/hooks/useRuntime";
import { AddFeedSheet } from "./AddFeedSheet";
import { FeedRow } from "./FeedRow";

export function FeedManager(): ReactElement {
  const feeds = useStore(useStores().feeds, (state) => state.feeds);
  const isOnline = useIsOnline();
  const { isRefreshing, requestRefresh } = useFeedRefresh();
  const [isAdding, setIsAdding] = useState(false);
  const builtInFeeds = feeds.filter((feed) => feed.builtIn);
  const customFeeds = feeds.filter((feed) => !feed.builtIn);
  return (
    <ScreenContent
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={requestRefresh} />}
    >
      {!isOnline && <Banner icon="cloud-off-outline" text="You're offline" />}
      <Section
        title="Outlets"
        footnote="Outlets marked “Breaking news” can show a headline on the island for a few seconds."
      >
        <ListGroup>
          {builtInFeeds.map((feed) => (
            <FeedRow key={feed.id} feed={feed} />
          ))}
        </ListGroup>
      </Section>
      <Section
        title="Your feeds"
        footnote="This phone reads your feeds directly. Skerry's server never sees them."
      >
        <ListGroup>
          {customFeeds.map((feed) => (
            <FeedRow key={feed.id} feed={feed} />
          ))}
          <ListRow
            icon="plus"
            title="Add a feed"
            titleTone="primary"
            isTitleBold
            hasChevron={false}
            onPress={() => setIsAdding(true)}
          />
        </ListGroup>
      </Section>
      {isAdding && <AddFeedSheet onClose={() => setIsAdding(false)} />}
    </ScreenContent>
  );
}
