import type { Holding } from "@/core/portfolio/holding";
import type { Ticker } from "@/core/prices/ticker";
import { DAY_MS } from "@/core/time/clock";
import { getLocalDate } from "@/core/time/localDay";

const FIRST_PURCHASE_MS = Date.UTC(2022, 0, 3);

/** Spreads about `lotCount` distinct lots evenly over `tickers`. */
export function buildLargePortfolio(tickers: Ticker[], lotCount: number): Holding[] {
  const lotsPerTicker = Math.ceil(lotCount / tickers.length);
  return tickers.map((ticker, tickerIndex) => ({
    ticker,
    lots: Array.from({ length: lotsPerTicker }, (_, lotIndex) => ({
      id: `${ticker.id}/${lotIndex}`,
      quantity: `${lotIndex % 9}.${tickerIndex + 1}5`,
      costPerUnit: `${60 + tickerIndex}.${lotIndex}1`,
      purchaseDate: getLocalDate(FIRST_PURCHASE_MS + (lotIndex % 1000) * DAY_MS, 0),
    })),
  }));
}
