import type { Quote } from "@/core/prices/quote";
import { getSourceId, type SourceId } from "@/core/prices/ticker";

export interface Outage {
  /** What is not updating. "some" is part of a source's tickers. */
  scope: "offline" | "all" | SourceId | "some";
  /** The time of the newest affected price. Null if none of them ever had a price. */
  updatedAt: number | null;
}

interface FeedState {
  quotesById: Record<string, Quote>;
  isOnline: boolean;
  connectingTickerIds: string[];
}

function getScope(tickerIds: string[], affectedIds: string[]): Outage["scope"] {
  if (affectedIds.length === tickerIds.length) return "all";
  const [sourceId, ...otherSourceIds] = new Set(affectedIds.map(getSourceId));
  const sourceTickerCount = tickerIds.filter((id) => getSourceId(id) === sourceId).length;
  const isWholeSource = otherSourceIds.length === 0 && affectedIds.length === sourceTickerCount;
  return sourceId && isWholeSource ? sourceId : "some";
}

/** Returns whether the phone is offline, or the price is old or missing and no longer pending. */
export function isPriceInterrupted(tickerId: string, state: FeedState): boolean {
  const { quotesById, isOnline, connectingTickerIds } = state;
  const isLive = quotesById[tickerId]?.stale === false;
  return !isOnline || (!isLive && !connectingTickerIds.includes(tickerId));
}

/** Describes which of `tickerIds` have an interrupted price. Returns null if none has. */
export function getOutage(tickerIds: string[], state: FeedState): Outage | null {
  const { quotesById, isOnline } = state;
  const affectedIds = tickerIds.filter((id) => isPriceInterrupted(id, state));
  if (affectedIds.length === 0) return null;
  const updateTimes = affectedIds.flatMap((id) => quotesById[id]?.updatedAt ?? []);
  return {
    scope: isOnline ? getScope(tickerIds, affectedIds) : "offline",
    updatedAt: updateTimes.length > 0 ? Math.max(...updateTimes) : null,
  };
}
