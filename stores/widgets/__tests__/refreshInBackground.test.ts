import { NEVER } from "rxjs";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { buildQuote, TEST_START_MS } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { stubFeedRequests } from "@/stores/news/__tests__/stubFeedRequests";
import { createRuntime } from "@/stores/runtime";
import { REFRESH_TIMEOUT_MS, refreshInBackground } from "../refreshInBackground";

const WIRE = { id: "wire", title: "Wire", url: "https://wire.test/rss" };

/** Returns the runtime of a background launch: BTC is in storage, and nothing is hydrated. */
async function launchInBackground() {
  const { services, stores, persistence } = await createTestRuntime({ builtInFeeds: [WIRE] });
  stores.watchlist.addTicker(getSampleTicker("crypto:BTC"), 0);
  await persistence.flushWrites();
  return createRuntime(services);
}

async function runTask(runtime) {
  const task = refreshInBackground(runtime);
  await jest.advanceTimersByTimeAsync(REFRESH_TIMEOUT_MS);
  await task;
  return runtime.services.widgets.state.getState().snapshot?.timelines;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  stubFeedRequests().setFeed(WIRE.url, [{ title: "Rates fall", publishedAt: TEST_START_MS }]);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("refreshInBackground", () => {
  it("writes fresh prices for the stored watchlist", async () => {
    const timelines = await runTask(await launchInBackground());
    expect(timelines.WatchlistWidget[0].props.tickers).toMatchObject([
      {
        symbol: "BTC",
        change: expect.stringContaining("%"),
        caption: "as of 12:00",
        isDimmed: false,
      },
    ]);
  });

  it("writes the latest headlines", async () => {
    const timelines = await runTask(await launchInBackground());
    expect(timelines.NewsWidget[0].props.headlines).toMatchObject([
      { title: "Rates fall", source: "Wire" },
    ]);
  });

  it("writes the prices when a feed never answers", async () => {
    jest.mocked(fetch).mockReturnValue(new Promise(() => {}));
    const timelines = await runTask(await launchInBackground());
    expect(timelines.WatchlistWidget[0].props.tickers[0].caption).toBe("as of 12:00");
  });

  it("keeps the last price, dimmed, when the source does not answer", async () => {
    const runtime = await launchInBackground();
    runtime.services.priceSources.crypto.subscribeToQuotes = () => NEVER;
    runtime.stores.quotes.applyQuotes([
      buildQuote("crypto:BTC", { updatedAt: TEST_START_MS - 3_600_000 }),
    ]);
    const timelines = await runTask(runtime);
    expect(timelines.WatchlistWidget[0].props.tickers).toMatchObject([
      { price: "$110.00", caption: "as of 11:00", isDimmed: true },
    ]);
  });

  it("leaves the widgets alone when stored data is unreadable", async () => {
    const runtime = await launchInBackground();
    await runtime.services.storage.setItem("watchlist", "{");
    expect(await runTask(runtime)).toBeUndefined();
  });
});
