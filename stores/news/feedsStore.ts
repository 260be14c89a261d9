import { z } from "zod";
import { shallow } from "zustand/shallow";
import type { BuiltInFeed } from "@/core/news/builtInFeeds";
import { type Feed, feedSchema, MAX_CUSTOM_FEEDS, mergeBuiltInFeeds } from "@/core/news/feed";
import { getUrlKey } from "@/core/news/webUrl";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

function countCustomFeeds(feeds: Feed[]): number {
  return feeds.filter((feed) => !feed.builtIn).length;
}

const stateSchema = z.object({
  /** The built-in feeds, then the user's own in the order they were added. */
  feeds: z
    .array(feedSchema)
    .refine(
      (feeds) => new Set(feeds.map((feed) => feed.id)).size === feeds.length,
      "feeds must have distinct ids",
    )
    .refine(
      (feeds) => countCustomFeeds(feeds) <= MAX_CUSTOM_FEEDS,
      `at most ${MAX_CUSTOM_FEEDS} feeds can be custom`,
    ),
});

export type AddFeedConflict = "duplicate" | "full";

export interface FeedsStore extends PersistedStore<z.infer<typeof stateSchema>> {
  /** Returns why a feed at `url` cannot be added, or null if it can. */
  findConflict(url: string): AddFeedConflict | null;
  /** Changes nothing if there is a conflict. Without `index`, the feed goes last. */
  insertFeed(feed: Feed, index?: number): AddFeedConflict | "added";
  removeFeed(feedId: string): void;
  setFeedEnabled(feedId: string, enabled: boolean): void;
  /** Brings stored or restored entries in line with this version's built-in feeds. */
  syncBuiltInFeeds(builtInFeeds: BuiltInFeed[]): void;
}

export function createFeedsStore(persistence: Persistence): FeedsStore {
  const store = persistence.createPersistedStore({
    key: "feeds",
    version: 1,
    schema: stateSchema,
    initialState: { feeds: [] },
  });
  const getFeeds = (): Feed[] => store.getState().feeds;

  function findConflict(url: string): AddFeedConflict | null {
    if (getFeeds().some((feed) => getUrlKey(feed.url) === getUrlKey(url))) return "duplicate";
    return countCustomFeeds(getFeeds()) >= MAX_CUSTOM_FEEDS ? "full" : null;
  }

  return {
    ...store,
    findConflict,

    insertFeed(feed, index = getFeeds().length) {
      const conflict = findConflict(feed.url);
      if (conflict) return conflict;
      const feeds = [...getFeeds()];
      feeds.splice(index, 0, feed);
      store.setState({ feeds });
      return "added";
    },

    removeFeed(feedId) {
      store.setState({ feeds: getFeeds().filter((feed) => feed.id !== feedId) });
    },

    setFeedEnabled(feedId, enabled) {
      store.setState({
        feeds: getFeeds().map((feed) => (feed.id === feedId ? { ...feed, enabled } : feed)),
      });
    },

    syncBuiltInFeeds(builtInFeeds) {
      const storedFeeds = getFeeds();
      const feeds = mergeBuiltInFeeds(storedFeeds, builtInFeeds);
      const isUnchanged =
        feeds.length === storedFeeds.length &&
        feeds.every((feed, index) => shallow(feed, storedFeeds[index]));
      if (!isUnchanged) store.setState({ feeds });
    },
  };
}
