import { getProviderSymbol, type TickerKind } from "../../prices/ticker";
import { createTickerMatcher } from "../createTickerMatcher";

const TICKER_ROWS: [string, TickerKind, string][] = [
  ["crypto:BTC", "crypto", "Bitcoin"],
  ["crypto:LINK", "crypto", "Chainlink"],
  ["crypto:NEAR", "crypto", "NEAR"],
  ["mkt:AAPL", "stock", "Apple Inc."],
  ["mkt:AMZN", "stock", "Amazon.com, Inc."],
  ["mkt:A", "stock", "Agilent Technologies, Inc."],
  ["mkt:AI", "stock", "C3.ai, Inc."],
  ["mkt:NOW", "stock", "ServiceNow, Inc."],
  ["mkt:TGT", "stock", "Target Corporation"],
  ["mkt:KO", "stock", "The Coca-Cola Company"],
  ["mkt:LTC", "stock", "LTC Properties, Inc."],
  ["mkt:ASML", "stock", "ASML Holding N.V."],
  ["mkt:JPM", "stock", "JPMorgan Chase & Co."],
  ["mkt:7203.T", "stock", "Toyota Motor Corporation"],
  ["mkt:^GSPC", "index", "S&P 500"],
  ["mkt:GC=F", "commodity", "Gold Feb 27"],
  ["mkt:EURUSD=X", "currency", "EUR/USD"],
];

const matchTickers = createTickerMatcher(
  TICKER_ROWS.map(([id, kind, name]) => ({ id, kind, name, symbol: getProviderSymbol(id) })),
);

test.each([
  ["Apple’s suppliers lift their outlook", "mkt:AAPL"],
  ["Analysts split on AAPL", "mkt:AAPL"],
  ["Funds buy bitcoin as BTC-linked notes mature", "crypto:BTC"],
  ["Amazon raises cloud prices", "mkt:AMZN"],
  ["Traders pile into $AI", "mkt:AI"],
  ["A lab supplier (NYSE: A) beats estimates", "mkt:A"],
  ["Target shares slide", "mkt:TGT"],
  ["Coca-Cola lifts its dividend", "mkt:KO"],
  ["JPMorgan sees two cuts", "mkt:JPM"],
  ["Toyota halts a plant", "mkt:7203.T"],
  ["S&P 500 sets a record", "mkt:^GSPC"],
  ["Central banks keep buying gold", "mkt:GC=F"],
  ["EUR/USD climbs", "mkt:EURUSD=X"],
])("%j mentions %s", (title, tickerId) => {
  expect(matchTickers(title)).toEqual([tickerId]);
});

test.each([
  "A rally in AI stocks stalls",
  "Why you should refinance NOW",
  "The link between rates and rents is near breaking",
  "STUDY FINDS LINK BETWEEN RATES AND RENTS",
  "Analyst Lifts Price Target On Chipmaker",
  "Frost ruins the apple harvest",
  "Goldman hires in the Big Apple",
  "Bitcoin Cash jumps 12%",
  "LTC rallies with other coins",
  "Layoffs reach 7203 workers",
])("%j mentions no ticker", (title) => {
  expect(matchTickers(title)).toEqual([]);
});

test("lists several tickers in order of appearance", () => {
  expect(matchTickers("Gold and Apple outrun Bitcoin")).toEqual([
    "mkt:GC=F",
    "mkt:AAPL",
    "crypto:BTC",
  ]);
});

test("reuses its result for a title", () => {
  expect(matchTickers("Apple gains")).toBe(matchTickers("Apple gains"));
});
