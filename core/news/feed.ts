import { z } from "zod";
import { MINUTE_MS } from "../time/clock";
import type { BuiltInFeed } from "./builtInFeeds";
import { FEED_ERROR_REASONS } from "./feedError";
import { parseWebUrl } from "./webUrl";

export const MAX_CUSTOM_FEEDS = 50;
export const MIN_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_RETRY_INTERVAL_MS = MINUTE_MS;

export const feedSchema = z.object({
  id: z.string().min(1),
  title: z.string(),
  url: z.string().refine((url) => parseWebUrl(url) !== null, "must be an http or https URL"),
  builtIn: z.boolean(),
  enabled: z.boolean(),
});

export type Feed = z.infer<typeof feedSchema>;

export const feedStatusSchema = z.object({
  /** When the last request ended, whether or not it succeeded. */
  lastFetchedAt: z.number(),
  error: z.enum(FEED_ERROR_REASONS).nullable(),
  /** When each item without a usable date first appeared, for as long as the feed lists it. */
  firstSeenEntries: z.array(z.tuple([z.string(), z.number()])),
});

export type FeedStatus = z.infer<typeof feedStatusSchema>;

export function isFeedDue(status: FeedStatus | undefined, nowMs: number): boolean {
  if (!status) return true;
  const elapsedMs = nowMs - status.lastFetchedAt;
  // A negative value means that the clock was set back.
  return (
    elapsedMs < 0 || elapsedMs >= (status.error ? MIN_RETRY_INTERVAL_MS : MIN_REFRESH_INTERVAL_MS)
  );
}

/** Replaces the built-in entries of `feeds` with `builtInFeeds`, keeping each one's toggle. */
export function mergeBuiltInFeeds(feeds: Feed[], builtInFeeds: BuiltInFeed[]): Feed[] {
  const currentFeeds = builtInFeeds.map(({ id, title, url }) => {
    const enabled = feeds.find((feed) => feed.id === id)?.enabled ?? true;
    return { id, title, url, builtIn: true, enabled };
  });
  return [...currentFeeds, ...feeds.filter((feed) => !feed.builtIn)];
}
