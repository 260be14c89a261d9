import { z } from "zod";
import type { TickerKind } from "../ticker";

export const optionalText = z.string().trim().min(1).optional().catch(undefined);
const optionalNumber = z.number().optional().catch(undefined);
const periodSchema = z.object({ start: z.number(), end: z.number() });

/** The `meta` object of chart and spark responses. Its times are Unix seconds. */
export const yahooMetaSchema = z.object({
  regularMarketPrice: z.number().positive().optional().catch(undefined),
  regularMarketTime: optionalNumber,
  previousClose: z.number().positive().optional().catch(undefined),
  priceHint: z.int().min(0).max(12).catch(2),
  currency: optionalText,
  instrumentType: optionalText,
  exchangeName: optionalText,
  longName: optionalText,
  shortName: optionalText,
  gmtoffset: z.number().catch(0),
  currentTradingPeriod: z.object({ regular: periodSchema }).optional().catch(undefined),
  tradingPeriods: z.array(z.array(periodSchema)).catch([]),
});

export type YahooMeta = z.infer<typeof yahooMetaSchema>;

/** Keyed by `instrumentType` in charts and by `quoteType` in search results. */
export const KIND_BY_YAHOO_TYPE = new Map<string | undefined, TickerKind>([
  ["EQUITY", "stock"],
  ["ETF", "stock"],
  ["INDEX", "index"],
  ["FUTURE", "commodity"],
  ["CURRENCY", "currency"],
]);

/** Short names are padded with runs of spaces. */
export function selectName(symbol: string, longName?: string, shortName?: string): string {
  return (longName || shortName || symbol).replace(/\s+/g, " ");
}
