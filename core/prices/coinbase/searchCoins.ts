import { isExactMatch } from "../isExactMatch";
import type { Ticker } from "../ticker";

const MAX_RESULT_COUNT = 20;

/** Returns 0 for the best match, or -1 when `ticker` does not match. `query` is in upper case. */
function getMatchRank(ticker: Ticker, query: string): number {
  const name = ticker.name.toUpperCase();
  return [
    isExactMatch(ticker, query),
    name === query,
    ticker.symbol.startsWith(query),
    name.startsWith(query),
    name.includes(query) || ticker.symbol.includes(query),
  ].indexOf(true);
}

/** Matches symbols and names. A pair such as BTC-USD or BTC/USD matches its coin. */
export function searchCoins(tickers: Ticker[], query: string): Ticker[] {
  const normalizedQuery = query
    .trim()
    .toUpperCase()
    .replace(/[-/]USD$/, "");
  if (normalizedQuery === "") return [];
  return tickers
    .map((ticker) => ({ ticker, rank: getMatchRank(ticker, normalizedQuery) }))
    .filter(({ rank }) => rank >= 0)
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.ticker.name.length - b.ticker.name.length ||
        (a.ticker.symbol < b.ticker.symbol ? -1 : 1),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ ticker }) => ticker);
}
