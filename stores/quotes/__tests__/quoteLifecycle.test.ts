import { Subject } from "rxjs";
import { buildCandle, buildSourceQuote } from "@/core/prices/__tests__/priceTestSupport";
import { MINUTE_MS } from "@/core/time/clock";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { TEST_START_MS } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { resetAllData } from "@/stores/backup/resetAllData";
import { getOutage } from "../getOutage";
import { startQuoteSync } from "../startQuoteSync";

const AAPL = "mkt:AAPL";
const NVDA = "mkt:NVDA";
const BAR_MS = 5 * MINUTE_MS;

let runtime;
let subscription;
let quotes$;

const getQuote = () => runtime.stores.quotes.getState().quotesById[AAPL];
const getCurrentOutage = (tickerIds) => getOutage(tickerIds, runtime.stores.quotes.getState());

async function advanceTime(durationMs) {
  runtime.phone.advanceClock(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Emits one price and waits for the next batch. */
async function emitPrice(price, tickerId = AAPL) {
  quotes$.next([buildSourceQuote({ tickerId, price, updatedAt: runtime.phone.clock.getNowMs() })]);
  await advanceTime(1000);
}

/** Streams AAPL from `startMs`. Its series is flat at 100 up to then. */
async function startStream(startMs = TEST_START_MS) {
  const lastBarAt = Math.floor(startMs / BAR_MS) * BAR_MS;
  const series = Array.from({ length: 400 }, (_, index) =>
    buildCandle(lastBarAt - (399 - index) * BAR_MS, 100),
  );
  quotes$ = new Subject();
  runtime = await createTestRuntime();
  runtime.phone.advanceClock(startMs - TEST_START_MS);
  Object.assign(runtime.services.priceSources.market, {
    subscribeToQuotes: () => quotes$,
    getDaySeries: async () => series,
  });
  runtime.stores.watchlist.addTicker(getSampleTicker(AAPL), 0);
  subscription = startQuoteSync(runtime);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
});

describe("a running stream", () => {
  beforeEach(async () => {
    await startStream();
    await emitPrice(110);
  });

  it("keeps the price and its change after a price of 0", async () => {
    await emitPrice(0);
    expect(getQuote()).toMatchObject({ price: 110, changePct: 10 });
  });

  it("keeps the price of an omitted ticker and marks it stale", async () => {
    await advanceTime(30_000);
    expect(getQuote()).toMatchObject({ price: 110, stale: true });
  });

  it("makes a stale quote live on the next price", async () => {
    await advanceTime(30_000);
    await emitPrice(120);
    expect(getQuote()).toMatchObject({ price: 120, changePct: 20, stale: false });
  });

  it("keeps reporting an outage when a screen streams another ticker", async () => {
    await advanceTime(30_000);
    runtime.stores.quotes.retainTickers([NVDA]);
    expect(getCurrentOutage([AAPL])).toMatchObject({ scope: "all" });
  });

  it("reports an added ticker without a price only after the request timeout", async () => {
    await advanceTime(10_000);
    runtime.stores.watchlist.addTicker(getSampleTicker(NVDA), 0);
    await advanceTime(7000);
    expect(getCurrentOutage([AAPL, NVDA])).toBeNull();
    await advanceTime(1000);
    expect(getCurrentOutage([AAPL, NVDA])).toEqual({ scope: "some", updatedAt: null });
  });

  it("releases the source while offline, which clears its backoff", () => {
    runtime.phone.state.setState({ isAirplaneMode: true });
    expect(quotes$.observed).toBe(false);
  });

  it("marks the quote stale while offline", async () => {
    runtime.phone.state.setState({ isAirplaneMode: true });
    await advanceTime(30_000);
    expect(getQuote()).toMatchObject({ price: 110, stale: true });
  });

  it("receives prices again after a reconnection", async () => {
    runtime.phone.state.setState({ isAirplaneMode: true });
    runtime.phone.state.setState({ isAirplaneMode: false });
    await emitPrice(120);
    expect(getQuote().price).toBe(120);
  });

  it("caches no quote of an erased ticker after a reset", async () => {
    await resetAllData(runtime);
    await emitPrice(120);
    await advanceTime(MINUTE_MS);
    expect(runtime.stores.quoteCache.getState().quotes).toEqual([]);
  });
});

it("restarts the daily change at local midnight", async () => {
  await startStream(Date.parse("2027-01-13T23:59:59-05:00"));
  await emitPrice(110);
  await emitPrice(200);
  await emitPrice(202);
  expect(getQuote()).toMatchObject({ dayOpen: 200, changePct: 1 });
});

it("keeps a daily change when daylight saving starts", async () => {
  await startStream(Date.parse("2027-03-14T01:59:58-05:00"));
  await emitPrice(110);
  await advanceTime(2000);
  expect(runtime.stores.quotes.getState().tzOffsetMin).toBe(-240);
  expect(getQuote()).toMatchObject({ changePct: 10, stale: false });
});

it("keeps a daily change when the offset changes and returns between two prices", async () => {
  await startStream();
  await emitPrice(110);
  for (const tzOffsetMin of [540, -300]) {
    runtime.phone.state.setState({ tzOffsetMin });
    await advanceTime(1000);
  }
  expect(getQuote().changePct).toBe(10);
});
