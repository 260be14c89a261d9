import { MAX_CUSTOM_FEEDS } from "@/core/news/feed";
import { TEST_START_MS } from "@/dev/testing/buildQuote";
import { createTestRuntime, type TestRuntime } from "@/dev/testing/createTestRuntime";
import { addCustomFeed } from "../addCustomFeed";
import { refreshFeeds } from "../refreshFeeds";
import { removeCustomFeed } from "../removeCustomFeed";
import { type FeedStub, stubFeedRequests } from "./stubFeedRequests";

const FEED_URL = "https://blog.test/rss";

let runtime: TestRuntime;
let stub: FeedStub;

function getFeeds() {
  return runtime.stores.feeds.getState().feeds;
}

function buildFeed(id: string) {
  return { id, title: id, url: `https://${id}.test/rss`, builtIn: false, enabled: true };
}

beforeEach(async () => {
  stub = stubFeedRequests();
  stub.setFeed(FEED_URL, [{ title: "Doing less", publishedAt: TEST_START_MS }]);
  runtime = await createTestRuntime({ builtInFeeds: [] });
});

afterEach(() => jest.restoreAllMocks());

test("saves a feed with its title and items", async () => {
  expect(await addCustomFeed(runtime, " feed://blog.test/rss ")).toBe("added");
  expect(getFeeds()).toMatchObject([
    { title: "blog.test", url: FEED_URL, builtIn: false, enabled: true },
  ]);
  expect(runtime.stores.news.getState().items).toMatchObject([{ title: "Doing less" }]);
});

test("uses http when an address without a scheme has no https server", async () => {
  stub.setFeed("http://old.test/rss", []);
  await addCustomFeed(runtime, "old.test/rss");
  expect(getFeeds()).toMatchObject([{ url: "http://old.test/rss" }]);
});

test("saves nothing for a page that is not a feed", async () => {
  stub.setPage(FEED_URL, "<html></html>");
  expect(await addCustomFeed(runtime, FEED_URL)).toBe("notFeed");
  expect(getFeeds()).toEqual([]);
});

test("rejects an invalid address without a request", async () => {
  expect(await addCustomFeed(runtime, "my blog")).toBe("invalidUrl");
  expect(stub.requestedUrls).toEqual([]);
});

test("reports being offline", async () => {
  runtime.stores.quotes.setState({ isOnline: false });
  expect(await addCustomFeed(runtime, FEED_URL)).toBe("offline");
});

test("reports another spelling of a saved address as a duplicate", async () => {
  await addCustomFeed(runtime, FEED_URL);
  expect(await addCustomFeed(runtime, "http://WWW.blog.test/rss/")).toBe("duplicate");
});

test("saves one feed when the same address is submitted twice at once", async () => {
  await Promise.all([addCustomFeed(runtime, FEED_URL), addCustomFeed(runtime, FEED_URL)]);
  expect(getFeeds()).toHaveLength(1);
});

test("refuses a feed beyond MAX_CUSTOM_FEEDS", async () => {
  const feeds = Array.from({ length: MAX_CUSTOM_FEEDS }, (_, index) => buildFeed(`feed${index}`));
  runtime.stores.feeds.setState({ feeds });
  expect(await addCustomFeed(runtime, FEED_URL)).toBe("full");
});

test("drops the items of a removed feed at the next refresh", async () => {
  await addCustomFeed(runtime, FEED_URL);
  for (const feed of getFeeds()) removeCustomFeed(runtime, feed);
  await refreshFeeds(runtime);
  expect(runtime.stores.news.getState()).toEqual({ items: [], statusByFeedId: {} });
});

test("undoing a removal puts the feed back at its index", () => {
  const feeds = ["a", "b", "c"].map(buildFeed);
  runtime.stores.feeds.setState({ feeds });
  removeCustomFeed(runtime, buildFeed("b"));
  runtime.stores.toast.getState().message?.action?.onPress();
  expect(getFeeds()).toEqual(feeds);
});
