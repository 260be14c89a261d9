import { createHistoryTracker } from "@/relay/alerts/createHistoryTracker";

const buildIds = (prefix, count) => Array.from({ length: count }, (_, index) => prefix + index);

/** Samples each list of ticker ids in turn, and returns the ids that the last sample has read. */
function getReadIds(...samples) {
  const getQuote = jest.fn();
  const tracker = createHistoryTracker({}, { getQuote });
  for (const tickerIds of samples) {
    getQuote.mockClear();
    tracker.sampleTickers(new Set(tickerIds), 0);
  }
  return getQuote.mock.calls.map(([tickerId]) => tickerId);
}

it("subscribes to 20 new market tickers per sample", () => {
  const tickerIds = buildIds("mkt:S", 1000);

  expect(getReadIds(tickerIds, tickerIds)).toHaveLength(40);
});

it("subscribes to a ticker that is added during a backlog at once", () => {
  const backlog = buildIds("mkt:S", 1000);

  expect(getReadIds(backlog, [...backlog, "mkt:AAPL"])).toContain("mkt:AAPL");
});

it("subscribes to all new coins at once", () => {
  expect(getReadIds(buildIds("crypto:C", 1000))).toHaveLength(1000);
});
