import { NEVER } from "rxjs";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { startQuoteSync } from "../startQuoteSync";

const BTC = "crypto:BTC";

let runtime;
let subscription;

async function advanceTime(durationMs) {
  runtime.phone.advanceClock(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

const getQuote = (tickerId = BTC) => runtime.stores.quotes.getState().quotesById[tickerId];

async function relaunchWithSilentSources(elapsedMs) {
  subscription.unsubscribe();
  await runtime.persistence.flushWrites();
  runtime.phone.advanceClock(elapsedMs);
  runtime = await createTestRuntime({}, runtime.phone);
  runtime.services.priceSources.crypto.subscribeToQuotes = () => NEVER;
  subscription = startQuoteSync(runtime);
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  runtime.stores.watchlist.addTicker(getSampleTicker(BTC), 0);
  subscription = startQuoteSync(runtime);
  await advanceTime(2000);
});

afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
});

it("stores a live quote with its daily change for a watched ticker", () => {
  expect(getQuote()).toMatchObject({ stale: false, changePct: expect.any(Number) });
});

it("streams a ticker that a screen retains", async () => {
  runtime.stores.quotes.retainTickers(["mkt:AAPL"]);
  await advanceTime(2000);
  expect(getQuote("mkt:AAPL").price).toBeGreaterThan(0);
});

it("shows the cached price at launch before any response", async () => {
  const { price } = getQuote();
  await relaunchWithSilentSources(0);
  expect(getQuote().price).toBe(price);
});

it("marks a cached price older than 30 s as stale at launch", async () => {
  await relaunchWithSilentSources(31_000);
  expect(getQuote().stale).toBe(true);
});

it("turns a cached price stale when no response confirms it", async () => {
  await relaunchWithSilentSources(0);
  await advanceTime(31_000);
  expect(getQuote().stale).toBe(true);
});

it("drops a cached daily change that refers to another time zone", async () => {
  await relaunchWithSilentSources(0);
  runtime.phone.state.setState({ tzOffsetMin: 540 });
  await advanceTime(1000);
  expect(getQuote().changePct).toBeNull();
});

it("stops streaming in the background", async () => {
  const quote = getQuote();
  runtime.phone.state.setState({ screen: "home" });
  await advanceTime(20_000);
  expect(getQuote()).toBe(quote);
});

it("writes only the quote cache, once a minute, as quotes arrive", async () => {
  const setItem = jest.spyOn(runtime.phone.appStorage, "setItem");
  await advanceTime(60_000);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(["quoteCache"]);
});
