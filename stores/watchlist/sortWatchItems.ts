import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Quote } from "@/core/prices/quote";
import type { WatchlistSort } from "../preferences/preferencesStore";
import type { WatchItem } from "./watchlistStore";

/** Returns the items in display order. Tickers without a change go last; `items` is not modified. */
export function sortWatchItems(
  items: WatchItem[],
  sort: WatchlistSort,
  quotesById: Record<string, Quote>,
): WatchItem[] {
  if (sort === "manual") return items;
  if (sort === "name") {
    const getName = (item: WatchItem): string => getDisplaySymbol(item.ticker.id).toUpperCase();
    return [...items].sort(
      (a, b) => Number(getName(a) > getName(b)) - Number(getName(a) < getName(b)),
    );
  }
  const direction = sort === "gainers" ? -1 : 1;
  function getRank(item: WatchItem): number {
    const changePct = quotesById[item.ticker.id]?.changePct ?? null;
    return changePct === null ? Number.MAX_VALUE : changePct * direction;
  }
  return [...items].sort((a, b) => getRank(a) - getRank(b));
}
