import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { buildQuote } from "@/dev/testing/buildQuote";
import { sortWatchItems } from "../sortWatchItems";

const items = Object.freeze(
  ["mkt:NVDA", "crypto:ETH", "mkt:AAPL"].map((id) => ({ ticker: getSampleTicker(id) })),
);
const quotesById = {
  "crypto:ETH": buildQuote("crypto:ETH", { changePct: -2 }),
  "mkt:AAPL": buildQuote("mkt:AAPL", { changePct: 3 }),
};

it.each([
  ["manual", ["NVDA", "ETH", "AAPL"]],
  ["name", ["AAPL", "ETH", "NVDA"]],
  ["gainers", ["AAPL", "ETH", "NVDA"]],
  ["losers", ["ETH", "AAPL", "NVDA"]],
])("sorts by %s, with a ticker that has no change last", (sort, expected) => {
  expect(sortWatchItems(items, sort, quotesById).map((item) => item.ticker.symbol)).toEqual(
    expected,
  );
});
