import { getDisplaySymbol } from "./getDisplaySymbol";
import type { Ticker } from "./ticker";

/** Returns whether `query` is the provider's symbol or the displayed symbol, in any case. */
export function isExactMatch(ticker: Ticker, query: string): boolean {
  const symbol = query.trim().toUpperCase();
  return symbol === ticker.symbol || symbol === getDisplaySymbol(ticker.id).toUpperCase();
}
