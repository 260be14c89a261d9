import { z } from "zod";
import { isExpired } from "@/core/news/newsItem";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({ readAtByKey: z.record(z.string(), z.number()) });

/**
 * Read marks by story key. They are apart from the items, because a notification can open a story
 * before its feed is fetched, and so that reading a story does not rewrite every item.
 */
export interface ReadStoriesStore extends PersistedStore<z.infer<typeof stateSchema>> {
  markRead(storyKeys: string[], nowMs: number): void;
  markUnread(storyKeys: string[]): void;
}

export function createReadStoriesStore(persistence: Persistence): ReadStoriesStore {
  const store = persistence.createPersistedStore({
    key: "readStories",
    version: 1,
    schema: stateSchema,
    initialState: { readAtByKey: {} },
    isCache: true,
  });
  const getEntries = (): [string, number][] => Object.entries(store.getState().readAtByKey);

  return {
    ...store,

    markRead(storyKeys, nowMs) {
      const recentEntries = getEntries().filter(([, readAt]) => !isExpired(readAt, nowMs));
      const newEntries = storyKeys.map((key) => [key, nowMs]);
      store.setState({ readAtByKey: Object.fromEntries([...recentEntries, ...newEntries]) });
    },

    markUnread(storyKeys) {
      const keySet = new Set(storyKeys);
      const entries = getEntries().filter(([key]) => !keySet.has(key));
      store.setState({ readAtByKey: Object.fromEntries(entries) });
    },
  };
}
