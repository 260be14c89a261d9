import { buildTickerId, type Ticker, type TickerKind } from "@/core/prices/ticker";

function buildUsdTicker(symbol: string, name: string, kind: TickerKind): Ticker {
  const source = kind === "crypto" ? "crypto" : "market";
  return { id: buildTickerId(source, symbol), symbol, name, kind, currency: "USD", source };
}

/** Offered in an empty watchlist and before a search. */
export const SUGGESTED_TICKERS: Ticker[] = [
  buildUsdTicker("BTC", "Bitcoin", "crypto"),
  buildUsdTicker("AAPL", "Apple Inc.", "stock"),
  buildUsdTicker("^GSPC", "S&P 500", "index"),
  buildUsdTicker("GC=F", "Gold Futures", "commodity"),
];
