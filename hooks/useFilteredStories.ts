import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { Story } from "@/core/news/buildStories";
import { createTickerMatcher, type TickerMatcher } from "@/core/news/createTickerMatcher";
import { useStores } from "./useRuntime";

export type StoryFilter = "all" | "myTickers" | "unread";

export interface FilteredStories {
  filteredStories: Story[];
  /** Finds the watchlist's tickers in a title. */
  matchTickers: TickerMatcher;
}

export function useFilteredStories(stories: Story[], filter: StoryFilter): FilteredStories {
  const { watchlist, readStories } = useStores();
  const tickers = useStore(
    watchlist,
    useShallow(({ items }) => items.map((item) => item.ticker)),
  );
  const readAtByKey = useStore(readStories, (state) => state.readAtByKey);
  const matchTickers = useMemo(() => createTickerMatcher(tickers), [tickers]);
  const filteredStories = useMemo(() => {
    if (filter === "myTickers")
      return stories.filter(({ title }) => matchTickers(title).length > 0);
    return filter === "unread" ? stories.filter(({ key }) => !(key in readAtByKey)) : stories;
  }, [filter, stories, readAtByKey, matchTickers]);
  return { filteredStories, matchTickers };
}
