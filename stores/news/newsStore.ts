import { z } from "zod";
import { type FeedStatus, feedStatusSchema } from "@/core/news/feed";
import type { FeedErrorReason } from "@/core/news/feedError";
import { isExpired, mergeFeedItems, newsItemSchema } from "@/core/news/newsItem";
import type { FeedItem } from "@/core/news/parseFeedDocument";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  /** The items of all feeds, unordered. `buildStories` prepares them for display. */
  items: z.array(newsItemSchema),
  statusByFeedId: z.record(z.string(), feedStatusSchema),
});

/** What was fetched. It can be fetched again, so backups leave it out. */
export interface NewsStore extends PersistedStore<z.infer<typeof stateSchema>> {
  recordItems(feedId: string, fetchedItems: FeedItem[], nowMs: number): void;
  /** The feed keeps the items that it had. */
  recordError(feedId: string, error: FeedErrorReason, nowMs: number): void;
  /** Drops expired items, and everything about feeds that are not in `feedIds`. */
  pruneItems(feedIds: string[], nowMs: number): void;
}

export function createNewsStore(persistence: Persistence): NewsStore {
  const store = persistence.createPersistedStore({
    key: "news",
    version: 1,
    schema: stateSchema,
    initialState: { items: [], statusByFeedId: {} },
    isCache: true,
  });

  function getFirstSeenEntries(feedId: string): FeedStatus["firstSeenEntries"] {
    return store.getState().statusByFeedId[feedId]?.firstSeenEntries ?? [];
  }

  return {
    ...store,

    recordItems(feedId, fetchedItems, nowMs) {
      const { items, statusByFeedId } = store.getState();
      const storedContent = {
        items: items.filter((item) => item.feedId === feedId),
        firstSeenEntries: getFirstSeenEntries(feedId),
      };
      const content = mergeFeedItems(storedContent, { feedId, fetchedItems, nowMs });
      const status = {
        lastFetchedAt: nowMs,
        error: null,
        firstSeenEntries: content.firstSeenEntries,
      };
      store.setState({
        items: [...items.filter((item) => item.feedId !== feedId), ...content.items],
        statusByFeedId: { ...statusByFeedId, [feedId]: status },
      });
    },

    recordError(feedId, error, nowMs) {
      const status = { lastFetchedAt: nowMs, error, firstSeenEntries: getFirstSeenEntries(feedId) };
      store.setState({ statusByFeedId: { ...store.getState().statusByFeedId, [feedId]: status } });
    },

    pruneItems(feedIds, nowMs) {
      const { items, statusByFeedId } = store.getState();
      const feedIdSet = new Set(feedIds);
      const statuses = Object.entries(statusByFeedId);
      const keptStatuses = statuses.filter(([feedId]) => feedIdSet.has(feedId));
      const keptItems = items.filter(
        (item) => feedIdSet.has(item.feedId) && !isExpired(item.publishedAt, nowMs),
      );
      if (keptItems.length === items.length && keptStatuses.length === statuses.length) return;
      store.setState({ items: keptItems, statusByFeedId: Object.fromEntries(keptStatuses) });
    },
  };
}
