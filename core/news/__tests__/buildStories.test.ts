import { DAY_MS, HOUR_MS } from "../../time/clock";
import { buildStories, isStoryBreaking } from "../buildStories";
import type { NewsItem } from "../newsItem";

const FEEDS = ["wire", "tape", "off"].map((id) => ({
  id,
  title: id,
  url: `https://${id}.test/rss`,
  builtIn: true,
  enabled: id !== "off",
}));
const BUILT_IN_FEEDS = [
  { id: "wire", title: "wire", url: "", breakingSignal: "titlePrefix" as const },
];

function buildTestStories(...itemFields: Partial<NewsItem>[]) {
  const items = itemFields.map((fields, index) => ({
    id: `${index}`,
    feedId: "wire",
    title: `Story ${index}`,
    link: `https://wire.test/${index}`,
    publishedAt: index,
    ...fields,
  }));
  return buildStories(items, FEEDS, BUILT_IN_FEEDS);
}

test("merges feeds newest first", () => {
  const stories = buildTestStories(
    { publishedAt: 2 },
    { publishedAt: 3, feedId: "tape" },
    { publishedAt: 1 },
  );
  expect(stories.map((story) => story.title)).toEqual(["Story 1", "Story 0", "Story 2"]);
});

test("keeps the feed's order for items with equal dates", () => {
  const stories = buildTestStories({ publishedAt: 1 }, { publishedAt: 1 });
  expect(stories.map((story) => story.title)).toEqual(["Story 0", "Story 1"]);
});

test("leaves out a disabled feed", () => {
  expect(buildTestStories({ feedId: "off" })).toEqual([]);
});

test("shows links that differ only in tracking parameters once", () => {
  const stories = buildTestStories(
    { link: "https://www.wire.test/a/?utm_source=rss" },
    { link: "http://wire.test/a", feedId: "tape" },
  );
  expect(stories).toHaveLength(1);
});

test("keeps links that differ in another parameter", () => {
  expect(
    buildTestStories({ link: "https://wire.test/go?g=1" }, { link: "https://wire.test/go?g=2" }),
  ).toHaveLength(2);
});

test("shows the earliest copy of a headline that two outlets carry", () => {
  const stories = buildTestStories(
    { title: "Apple’s day" },
    { title: "Apple's Day", feedId: "tape" },
  );
  expect(stories).toMatchObject([{ source: "wire" }]);
});

test("keeps a headline that one outlet reuses", () => {
  expect(buildTestStories({ title: "Market wrap" }, { title: "Market wrap" })).toHaveLength(2);
});

test("keeps a headline that another outlet uses days later", () => {
  const stories = buildTestStories(
    { title: "Market wrap" },
    { title: "Market wrap", feedId: "tape", publishedAt: 2 * DAY_MS },
  );
  expect(stories).toHaveLength(2);
});

test("moves a breaking prefix from the title to a flag", () => {
  expect(buildTestStories({ title: "Breaking: Rates fall" })).toMatchObject([
    { title: "Rates fall", isMarkedBreaking: true },
  ]);
});

test("labels a story as breaking for one hour", () => {
  const stories = buildTestStories({ title: "Breaking: Rates fall" });
  expect(stories.filter((story) => isStoryBreaking(story, HOUR_MS))).toHaveLength(1);
  expect(stories.filter((story) => isStoryBreaking(story, HOUR_MS + 1))).toHaveLength(0);
});
