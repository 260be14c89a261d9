import { buildHolding } from "@/dev/sampleData/buildHolding";
import { buildQuote } from "@/dev/testing/buildQuote";
import { getAllocation } from "../allocation";
import { groupByCurrency, sortValuations } from "../currencyGroup";
import { aggregatePosition } from "../position";
import { valuePosition } from "../valuation";

/** Null `quoteFields` stands for a ticker without a price. */
function buildValuation(tickerId, lot, quoteFields = {}) {
  const quote = quoteFields ? buildQuote(tickerId, quoteFields) : undefined;
  return valuePosition(aggregatePosition(buildHolding(tickerId, lot)), quote);
}

test("counts 100 London shares at £3.3705 in the GBP total only", () => {
  const groups = groupByCurrency([
    buildValuation("mkt:VOD.L", ["100", "3"], { price: 3.3705 }),
    buildValuation("mkt:AAPL", ["1", "100"]),
    buildValuation("crypto:BTC", ["1", "100"]),
  ]);
  expect(groups.map(({ currency, total }) => [currency, total.value.toFixed()])).toEqual([
    ["USD", "220"],
    ["GBP", "337.05"],
  ]);
});

test("leaves the cost of a holding without a price out of the total P/L", () => {
  const [group] = groupByCurrency([
    buildValuation("mkt:AAPL", ["2", "100"]),
    buildValuation("mkt:NVDA", ["5", "500"], null),
  ]);
  expect([group.total.profit.toFixed(), group.unpricedCount]).toEqual(["20", 1]);
});

test("has no total for today while a day open is unknown", () => {
  const [group] = groupByCurrency([
    buildValuation("mkt:AAPL", ["1", "1"], { dayOpen: null }),
    buildValuation("mkt:NVDA", ["1", "1"]),
  ]);
  expect(group.total.todayProfit).toBeNull();
});

test.each([
  ["value", "NVDA MSFT AAPL"],
  ["profit", "MSFT NVDA AAPL"],
  ["profitPct", "MSFT NVDA AAPL"],
  ["today", "NVDA MSFT AAPL"],
  ["symbol", "AAPL MSFT NVDA"],
])("sorts by %s", (sort, expected) => {
  const valuations = [
    buildValuation("mkt:AAPL", ["100", "1"], null),
    buildValuation("mkt:NVDA", ["10", "120"]),
    buildValuation("mkt:MSFT", ["1", "10"]),
  ];
  const symbols = sortValuations(valuations, sort).map(({ position }) => position.ticker.symbol);
  expect(symbols.join(" ")).toBe(expected);
});

test("combines the positions beyond the sixth into one allocation slice", () => {
  const symbols = ["AAPL", "NVDA", "MSFT", "TSLA", "AMZN", "META", "JPM", "SPY"];
  const [group] = groupByCurrency(symbols.map((name) => buildValuation(`mkt:${name}`, ["1", "1"])));
  expect(getAllocation(group).slice(5)).toEqual([
    { tickerId: "mkt:META", sharePct: 12.5 },
    { tickerId: null, sharePct: 25 },
  ]);
});
