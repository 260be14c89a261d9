import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { buildQuote, TEST_START_MS } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { getCandleEntry } from "../chartStore";
import { REFRESH_INTERVAL_MS, RETRY_INTERVAL_MS, startCandleSync } from "../startCandleSync";

const SERIES_ID = { tickerId: "crypto:BTC", interval: "1m" };

let runtime;
let getCandles;
let subscription;

const getEntry = (seriesId = SERIES_ID) =>
  getCandleEntry(runtime.stores.chart.getState(), seriesId);

async function startSync(seriesId = SERIES_ID) {
  subscription?.unsubscribe();
  subscription = startCandleSync(runtime, seriesId);
  await jest.advanceTimersByTimeAsync(0);
}

async function advanceClock(durationMs) {
  runtime.phone.advanceClock(durationMs);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
}

function receivePrice(price) {
  const updatedAt = runtime.services.clock.getNowMs();
  runtime.stores.quotes.applyQuotes([buildQuote(SERIES_ID.tickerId, { price, updatedAt })]);
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.phone.advanceClock(10 * SECOND_MS);
  getCandles = jest.spyOn(runtime.services.priceSources.crypto, "getCandles");
  jest.useFakeTimers();
});

afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
});

test("the last candle follows the price without a request", async () => {
  await startSync();
  receivePrice(84_000);

  expect(getEntry().series.lastCandle).toMatchObject({ time: TEST_START_MS, close: 84_000 });
  expect(getCandles).toHaveBeenCalledTimes(1);
});

test("returning to an interval needs no request", async () => {
  await startSync();
  await startSync({ ...SERIES_ID, interval: "1h" });
  await startSync();

  expect(getCandles.mock.calls.map(([, interval]) => interval)).toEqual(["1m", "1h"]);
});

test("a refresh requests only the newest candles, at background priority", async () => {
  await startSync();
  await advanceClock(REFRESH_INTERVAL_MS);

  expect(getCandles).toHaveBeenLastCalledWith("crypto:BTC", "1m", "background", 190 * SECOND_MS);
});

test("a failed refresh leaves the chart as it is", async () => {
  await startSync();
  const entry = getEntry();
  getCandles.mockRejectedValue(new Error("status 429"));
  await advanceClock(REFRESH_INTERVAL_MS);

  expect(getEntry()).toEqual(entry);
});

test("nothing is requested in the background", async () => {
  await startSync();
  runtime.phone.state.setState({ screen: "home" });
  await advanceClock(10 * MINUTE_MS);

  expect(getCandles).toHaveBeenCalledTimes(1);
});

describe("after ten minutes in the background", () => {
  async function returnToApp() {
    runtime.phone.state.setState({ screen: "home" });
    await advanceClock(10 * MINUTE_MS);
    runtime.phone.openApp();
    receivePrice(84_000);
    await jest.advanceTimersByTimeAsync(0);
  }

  test("the missing candles are loaded", async () => {
    await startSync();
    await returnToApp();

    const { completedCandles, lastCandle } = getEntry().series;
    expect(completedCandles.filter(({ time }) => time >= TEST_START_MS)).toHaveLength(10);
    expect(lastCandle).toMatchObject({ time: TEST_START_MS + 10 * MINUTE_MS, close: 84_000 });
  });

  test("a failure to load them is reported and adds no candle", async () => {
    await startSync();
    const { series } = getEntry();
    getCandles.mockRejectedValue(new Error("timeout"));
    await returnToApp();

    expect(getEntry()).toEqual({ status: "failed", series });
  });
});

describe("after a failed first request", () => {
  beforeEach(async () => {
    getCandles.mockRejectedValueOnce(new Error("timeout"));
    await startSync();
  });

  test("the request is repeated only after the retry interval", async () => {
    await advanceClock(RETRY_INTERVAL_MS - 1);
    expect(getEntry().status).toBe("failed");
    await advanceClock(1);
    expect(getEntry().status).toBe("loaded");
  });

  test("a restart repeats the request at once", async () => {
    await startSync();
    expect(getEntry().status).toBe("loaded");
  });
});

test("an unknown ticker is reported as not found", async () => {
  const seriesId = { ...SERIES_ID, tickerId: "crypto:QQZZ" };
  await startSync(seriesId);

  expect(getEntry(seriesId)).toEqual({ status: "notFound", series: null });
});
