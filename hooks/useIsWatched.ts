import { useStore } from "zustand";
import { useStores } from "./useRuntime";

export function useIsWatched(tickerId: string): boolean {
  return useStore(useStores().watchlist, ({ items }) =>
    items.some((item) => item.ticker.id === tickerId),
  );
}
