import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { sortWatchItems } from "@/stores/watchlist/sortWatchItems";
import type { WatchItem } from "@/stores/watchlist/watchlistStore";
import { useStores } from "./useRuntime";

/** Returns the watchlist in display order. A quote causes a render only if it changes the order. */
export function useSortedWatchItems(): WatchItem[] {
  const { watchlist, preferences, quotes } = useStores();
  const items = useStore(watchlist, (state) => state.items);
  const sort = useStore(preferences, (state) => state.watchlistSort);
  return useStore(
    quotes,
    useShallow((state) => sortWatchItems(items, sort, state.quotesById)),
  );
}
