import { useStore } from "zustand";
import { useStores } from "./useRuntime";

/** Returns the title of the feed that lists `link`, if a stored item has that link. */
export function useStorySource(link: string): string | undefined {
  const { news, feeds } = useStores();
  const feedId = useStore(news, ({ items }) => items.find((item) => item.link === link)?.feedId);
  return useStore(feeds, (state) => state.feeds.find((feed) => feed.id === feedId)?.title);
}
