import { MINUTE_MS } from "../time/clock";
import type { BuiltInFeed } from "./builtInFeeds";
import type { FeedItem } from "./parseFeedDocument";

export const MAX_BREAKING_AGE_MS = 15 * MINUTE_MS;

const BREAKING_PREFIX = /^breaking\s*:\s*/i;

export function hasBreakingSignal(title: string, signal: BuiltInFeed["breakingSignal"]): boolean {
  return signal === "titlePrefix" ? BREAKING_PREFIX.test(title) : signal === "feed";
}

/** Whether `feed` marks `item` as breaking and the item is recent. An undated item never is. */
export function isBreakingItem(
  item: Pick<FeedItem, "title" | "publishedAt">,
  feed: Pick<BuiltInFeed, "breakingSignal">,
  nowMs: number,
): boolean {
  if (item.publishedAt === null) return false;
  // The absolute value tolerates a publisher's clock that runs ahead.
  if (Math.abs(nowMs - item.publishedAt) > MAX_BREAKING_AGE_MS) return false;
  return hasBreakingSignal(item.title, feed.breakingSignal);
}

/** Returns `title` for display beside a label that already says "Breaking". */
export function removeBreakingPrefix(title: string): string {
  return title.replace(BREAKING_PREFIX, "");
}
