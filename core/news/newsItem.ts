import { z } from "zod";
import { DAY_MS } from "../time/clock";
import type { FeedStatus } from "./feed";
import { type FeedItem, hasLink } from "./parseFeedDocument";

const MAX_ITEM_AGE_MS = 7 * DAY_MS;
export const MAX_ITEMS_PER_FEED = 200;

const MAX_ID_LENGTH = 2048;

export const newsItemSchema = z.object({
  /** Unique within its feed. */
  id: z.string(),
  feedId: z.string(),
  title: z.string(),
  link: z.string(),
  publishedAt: z.number(),
});

export type NewsItem = z.infer<typeof newsItemSchema>;

/** What is stored for one feed. */
export interface FeedContent extends Pick<FeedStatus, "firstSeenEntries"> {
  items: NewsItem[];
}

export function isExpired(timeMs: number, nowMs: number): boolean {
  return nowMs - timeMs > MAX_ITEM_AGE_MS;
}

export function sortNewestFirst<Item extends { publishedAt: number }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => b.publishedAt - a.publishedAt);
}

/**
 * Adds `fetchedItems` to the stored items of a feed and keeps the newest unexpired ones. An item
 * with no date, or a date in the future, is dated when it was first seen.
 */
export function mergeFeedItems(
  stored: FeedContent,
  { feedId, fetchedItems, nowMs }: { feedId: string; fetchedItems: FeedItem[]; nowMs: number },
): FeedContent {
  const previousFirstSeenAtById = new Map(stored.firstSeenEntries);
  const firstSeenAtById = new Map<string, number>();
  const itemsById = new Map<string, NewsItem>();

  for (const item of fetchedItems.filter(hasLink)) {
    // Some feeds give every item the same guid.
    const hasUsableId = !itemsById.has(item.id) && item.id.length <= MAX_ID_LENGTH;
    const id = hasUsableId ? item.id : item.link;
    let { publishedAt } = item;
    if (publishedAt === null || publishedAt > nowMs) {
      if (firstSeenAtById.size >= MAX_ITEMS_PER_FEED) continue;
      publishedAt = previousFirstSeenAtById.get(id) ?? nowMs;
      firstSeenAtById.set(id, publishedAt);
    }
    itemsById.set(id, { id, feedId, title: item.title, link: item.link, publishedAt });
  }

  const items = [...itemsById.values(), ...stored.items.filter(({ id }) => !itemsById.has(id))];
  const recentItems = items.filter((item) => !isExpired(item.publishedAt, nowMs));
  return {
    items: sortNewestFirst(recentItems).slice(0, MAX_ITEMS_PER_FEED),
    firstSeenEntries: [...firstSeenAtById],
  };
}
