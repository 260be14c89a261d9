import { waitFor } from "@testing-library/react-native";
import { Subscription } from "rxjs";
import { MIN_REFRESH_INTERVAL_MS } from "@/core/news/feed";
import { DAY_MS } from "@/core/time/clock";
import { TEST_START_MS } from "@/dev/testing/buildQuote";
import { createTestRuntime, type TestRuntime } from "@/dev/testing/createTestRuntime";
import { refreshFeeds } from "../refreshFeeds";
import { startNewsEffects } from "../startNewsEffects";
import { type FeedStub, stubFeedRequests } from "./stubFeedRequests";

const WIRE = { id: "wire", title: "Wire", url: "https://wire.test/rss" };

let runtime: TestRuntime;
let stub: FeedStub;
let effects = new Subscription();

function getTitles({ stores }: TestRuntime = runtime) {
  return stores.news.getState().items.map((item) => item.title);
}

beforeEach(async () => {
  stub = stubFeedRequests();
  stub.setFeed(WIRE.url, [{ title: "Rates fall", publishedAt: TEST_START_MS }]);
  runtime = await createTestRuntime({ builtInFeeds: [WIRE] });
});

afterEach(() => {
  effects.unsubscribe();
  jest.restoreAllMocks();
});

test("stores the items of a built-in feed on first launch", async () => {
  expect(await refreshFeeds(runtime)).toBe("refreshed");
  expect(getTitles()).toEqual(["Rates fall"]);
});

test("sends no request within 15 minutes of the last one", async () => {
  await refreshFeeds(runtime);
  runtime.phone.advanceClock(MIN_REFRESH_INTERVAL_MS - 1);
  expect(await refreshFeeds(runtime, { shouldRetryFailedFeeds: true })).toBe("upToDate");
  expect(stub.requestedUrls).toHaveLength(1);
});

test.each([
  ["after 15 minutes", MIN_REFRESH_INTERVAL_MS],
  ["after the clock is set back", -DAY_MS],
])("requests a feed again %s", async (_case, durationMs) => {
  await refreshFeeds(runtime);
  runtime.phone.advanceClock(durationMs);
  await refreshFeeds(runtime);
  expect(stub.requestedUrls).toHaveLength(2);
});

test("records no error for a request that fails because the phone went offline", async () => {
  jest.mocked(fetch).mockImplementation(async () => {
    runtime.stores.quotes.setState({ isOnline: false });
    throw new TypeError("Network request failed");
  });
  await refreshFeeds(runtime);
  expect(runtime.stores.news.getState().statusByFeedId).toEqual({});
});

test("shares one request between concurrent refreshes", async () => {
  await Promise.all([refreshFeeds(runtime), refreshFeeds(runtime)]);
  expect(stub.requestedUrls).toHaveLength(1);
});

test("does not request a disabled feed", async () => {
  runtime.stores.feeds.syncBuiltInFeeds([WIRE]);
  runtime.stores.feeds.setFeedEnabled(WIRE.id, false);
  await refreshFeeds(runtime);
  expect(stub.requestedUrls).toEqual([]);
});

test("keeps the items of a feed that fails", async () => {
  await refreshFeeds(runtime);
  stub.removeUrl(WIRE.url);
  runtime.phone.advanceClock(MIN_REFRESH_INTERVAL_MS);
  expect(await refreshFeeds(runtime)).toBe("failed");
  expect(getTitles()).toEqual(["Rates fall"]);
});

test("retries a failed feed at once only on request", async () => {
  stub.removeUrl(WIRE.url);
  await refreshFeeds(runtime);
  await refreshFeeds(runtime);
  expect(stub.requestedUrls).toHaveLength(1);
  await refreshFeeds(runtime, { shouldRetryFailedFeeds: true });
  expect(stub.requestedUrls).toHaveLength(2);
});

test("is up to date when only a failing feed was due", async () => {
  runtime.services.builtInFeeds = [WIRE, { id: "down", title: "Down", url: "https://down.test/" }];
  await refreshFeeds(runtime);
  expect(await refreshFeeds(runtime, { shouldRetryFailedFeeds: true })).toBe("upToDate");
});

test("has the stored items after an offline relaunch", async () => {
  await refreshFeeds(runtime);
  await runtime.persistence.flushWrites();
  const relaunched = await createTestRuntime({ builtInFeeds: [WIRE] }, runtime.phone);
  relaunched.stores.quotes.setState({ isOnline: false });
  expect(await refreshFeeds(relaunched)).toBe("offline");
  expect(getTitles(relaunched)).toEqual(["Rates fall"]);
});

test("prunes items older than 7 days while offline", async () => {
  await refreshFeeds(runtime);
  runtime.stores.quotes.setState({ isOnline: false });
  runtime.phone.advanceClock(7 * DAY_MS + 1);
  await refreshFeeds(runtime);
  expect(getTitles()).toEqual([]);
});

test("discards the response for a feed that was removed meanwhile", async () => {
  const refresh = refreshFeeds(runtime);
  runtime.stores.feeds.removeFeed(WIRE.id);
  await refresh;
  expect(getTitles()).toEqual([]);
});

test("keeps a feed's toggle when a new version changes its URL", async () => {
  const { feeds } = runtime.stores;
  feeds.syncBuiltInFeeds([WIRE]);
  feeds.setFeedEnabled(WIRE.id, false);
  feeds.syncBuiltInFeeds([{ ...WIRE, url: "https://wire.test/v2" }]);
  expect(feeds.getState().feeds).toMatchObject([{ url: "https://wire.test/v2", enabled: false }]);
});

describe("startNewsEffects", () => {
  test("waits for the foreground before it refreshes", async () => {
    runtime.phone.state.setState({ screen: "lock" });
    effects = startNewsEffects(runtime);
    await runtime.persistence.flushWrites();
    expect(stub.requestedUrls).toEqual([]);
    runtime.phone.openApp();
    await waitFor(() => expect(getTitles()).toEqual(["Rates fall"]));
  });

  test("refreshes when the phone reconnects", async () => {
    runtime.stores.quotes.setState({ isOnline: false });
    effects = startNewsEffects(runtime);
    await waitFor(() => expect(runtime.stores.feeds.getState().feeds).toHaveLength(1));
    runtime.stores.quotes.setState({ isOnline: true });
    await waitFor(() => expect(getTitles()).toEqual(["Rates fall"]));
  });

  test("restores the built-in feeds and their items after a reset", async () => {
    effects = startNewsEffects(runtime);
    await waitFor(() => expect(getTitles()).toHaveLength(1));
    await runtime.persistence.resetStores();
    await waitFor(() => expect(stub.requestedUrls).toHaveLength(2));
    await waitFor(() => expect(getTitles()).toHaveLength(1));
  });
});
