import { DAY_MS, HOUR_MS } from "../../time/clock";
import { type FeedContent, MAX_ITEMS_PER_FEED, mergeFeedItems } from "../newsItem";
import type { FeedItem } from "../parseFeedDocument";

const NOW_MS = Date.UTC(2027, 0, 8);
const EMPTY_CONTENT = { items: [], firstSeenEntries: [] };

function buildItem(id: string, fields: Partial<FeedItem> = {}) {
  return { id, title: id, link: `https://wire.test/${id}`, publishedAt: NOW_MS, ...fields };
}

function mergeItems(fetchedItems: FeedItem[], stored: FeedContent = EMPTY_CONTENT, nowMs = NOW_MS) {
  return mergeFeedItems(stored, { feedId: "wire", fetchedItems, nowMs });
}

function getTitles({ items }: FeedContent) {
  return items.map((item) => item.title);
}

test("keeps a stored item that the feed no longer lists", () => {
  expect(getTitles(mergeItems([buildItem("b")], mergeItems([buildItem("a")])))).toEqual(["b", "a"]);
});

test("replaces a stored item that has the same id", () => {
  const content = mergeItems(
    [buildItem("a", { title: "Corrected" })],
    mergeItems([buildItem("a")]),
  );
  expect(getTitles(content)).toEqual(["Corrected"]);
});

test("keeps items that share a guid but not a link", () => {
  expect(getTitles(mergeItems([buildItem("a"), buildItem("b", { id: "a" })]))).toEqual(["a", "b"]);
});

test("skips an item without a link", () => {
  expect(getTitles(mergeItems([buildItem("a", { link: null })]))).toEqual([]);
});

test("drops items older than 7 days", () => {
  const cutoffMs = NOW_MS - 7 * DAY_MS;
  const items = [
    buildItem("a", { publishedAt: cutoffMs }),
    buildItem("b", { publishedAt: cutoffMs - 1 }),
  ];
  expect(getTitles(mergeItems(items))).toEqual(["a"]);
});

test("keeps the newest MAX_ITEMS_PER_FEED items", () => {
  const oldestFirst = Array.from({ length: 500 }, (_, index) =>
    buildItem(`${index}`, { publishedAt: NOW_MS - 500 + index }),
  );
  const titles = getTitles(mergeItems(oldestFirst));
  expect(titles).toHaveLength(MAX_ITEMS_PER_FEED);
  expect(titles[0]).toBe("499");
});

test.each([
  ["no date", null],
  ["a future date", NOW_MS + 30 * DAY_MS],
])("dates an item with %s when it was first seen", (_case, publishedAt) => {
  const items = [buildItem("a", { publishedAt })];
  const content = mergeItems(items, mergeItems(items), NOW_MS + HOUR_MS);
  expect(content.items[0]?.publishedAt).toBe(NOW_MS);
});

test("does not bring back an expired undated item that the feed still lists", () => {
  const items = [buildItem("a", { publishedAt: null })];
  const expiredContent = mergeItems(items, mergeItems(items), NOW_MS + 8 * DAY_MS);
  expect(getTitles(mergeItems(items, expiredContent, NOW_MS + 9 * DAY_MS))).toEqual([]);
});
