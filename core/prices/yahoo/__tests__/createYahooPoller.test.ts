import { buildSourceQuote } from "../../__tests__/priceTestSupport";
import type { QuoteFeed } from "../../shareQuoteFeed";
import { createYahooPoller } from "../createYahooPoller";

const buildIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `mkt:${prefix}${index}`);

let poller: QuoteFeed;
let fetchQuotes: jest.Mock;
let onQuotes: jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  onQuotes = jest.fn();
  fetchQuotes = jest.fn(async (tickerIds) =>
    tickerIds
      .filter((tickerId) => !tickerId.includes("INVALID"))
      .map((tickerId) => buildSourceQuote({ tickerId, isMarketClosed: tickerId === "mkt:CLOSED" })),
  );
  poller = createYahooPoller({ clock: { getNowMs: () => Date.now() }, fetchQuotes, onQuotes });
});

afterEach(() => jest.useRealTimers());

const getRequestedBatches = () => fetchQuotes.mock.calls.map(([tickerIds]) => tickerIds);
const countRequests = (tickerId) =>
  getRequestedBatches().filter((batch) => batch.includes(tickerId)).length;

test("polls an open market every 10 s and a closed one every minute", async () => {
  poller.setTickerIds(["mkt:OPEN", "mkt:CLOSED"]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([countRequests("mkt:OPEN"), countRequests("mkt:CLOSED")]).toEqual([7, 2]);
});

test("requests 200 tickers at once in 10 batches", () => {
  poller.setTickerIds(buildIds("S", 200));
  expect(getRequestedBatches().map(({ length }) => length)).toEqual(Array(10).fill(20));
});

test("requests only the added ticker when the set grows", async () => {
  poller.setTickerIds(["mkt:A"]);
  await jest.advanceTimersByTimeAsync(3000);
  poller.setTickerIds(["mkt:A", "mkt:B"]);
  expect(getRequestedBatches()).toEqual([["mkt:A"], ["mkt:B"]]);
});

test("merges tickers that were added at different times into one request", async () => {
  for (const count of [1, 2, 3]) {
    poller.setTickerIds(buildIds("S", count));
    await jest.advanceTimersByTimeAsync(2000);
  }
  fetchQuotes.mockClear();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(fetchQuotes).toHaveBeenCalledTimes(3);
});

test.each([3_600_000, -3_600_000])(
  "polls on the next tick after a clock jump of %d ms",
  async (ms) => {
    poller.setTickerIds(["mkt:CLOSED"]);
    await jest.advanceTimersByTimeAsync(0);
    jest.setSystemTime(Date.now() + ms);
    await jest.advanceTimersByTimeAsync(1000);
    expect(countRequests("mkt:CLOSED")).toBe(2);
  },
);

test("retries a failed request after 5 s", async () => {
  fetchQuotes.mockRejectedValueOnce(new Error("offline"));
  poller.setTickerIds(["mkt:A"]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(onQuotes.mock.calls).toMatchObject([[[{ tickerId: "mkt:A" }]]]);
});

test("asks for an unknown symbol at doubling intervals", async () => {
  poller.setTickerIds(["mkt:INVALID"]);
  await jest.advanceTimersByTimeAsync(150_000);
  expect(countRequests("mkt:INVALID")).toBe(5);
});

test("stops its timer when the set is empty", () => {
  poller.setTickerIds(["mkt:A"]);
  poller.setTickerIds([]);
  expect(jest.getTimerCount()).toBe(0);
});

describe("with 5,000 invalid symbols", () => {
  const tickerIds = ["mkt:A", ...buildIds("INVALID", 5000)];

  beforeEach(async () => {
    poller.setTickerIds(tickerIds);
    await jest.advanceTimersByTimeAsync(0);
    fetchQuotes.mockClear();
  });

  test("polls the valid ticker on schedule in a request of its own", async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getRequestedBatches()).toContainEqual(["mkt:A"]);
  });

  test("spends at most three requests a second on them", async () => {
    await jest.advanceTimersByTimeAsync(20_000);
    expect(fetchQuotes.mock.calls.length - countRequests("mkt:A")).toBeLessThanOrEqual(60);
  });

  test("requests a ticker that is added later within one tick", async () => {
    poller.setTickerIds([...tickerIds, "mkt:B"]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(countRequests("mkt:B")).toBe(1);
  });

  test("sends no extra request when they are replaced by others", () => {
    poller.setTickerIds(["mkt:A", ...buildIds("INVALIDX", 100)]);
    expect(fetchQuotes).not.toHaveBeenCalled();
  });
});
