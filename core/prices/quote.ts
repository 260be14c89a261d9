import { z } from "zod";
import { SECOND_MS } from "../time/clock";
import { getProviderSymbol, getSourceId, type Ticker, tickerSchema } from "./ticker";

export const STALE_AFTER_MS = 30 * SECOND_MS;

const sourceQuoteSchema = z.object({
  tickerId: z.string(),
  name: z.string(),
  kind: tickerSchema.shape.kind,
  /** In major units, and never zero. */
  price: z.number(),
  currency: tickerSchema.shape.currency,
  /** The number of fraction digits that the source quotes. */
  precision: z.number().int(),
  isMarketClosed: z.boolean(),
  /** How far the exchange's feed lags; 0 for real time. */
  delayMin: z.number(),
  /** Epoch milliseconds of the last response or heartbeat that confirmed `price`. */
  updatedAt: z.number(),
});

export const quoteSchema = sourceQuoteSchema.extend({
  /** The price at local midnight. Null until the day series has loaded. */
  dayOpen: z.number().nullable(),
  changePct: z.number().nullable(),
  dayLow: z.number().nullable(),
  dayHigh: z.number().nullable(),
  /** Prices over one day, oldest first, ending with `price`. Empty until the series has loaded. */
  sparkline: z.array(z.number()),
  stale: z.boolean(),
});

/** What a source reports, independent of the user's time zone. */
export type SourceQuote = z.infer<typeof sourceQuoteSchema>;

/** A source quote with the figures that depend on the user's day. */
export type Quote = z.infer<typeof quoteSchema>;

export function getTickerFromQuote({ tickerId, name, kind, currency }: SourceQuote): Ticker {
  const symbol = getProviderSymbol(tickerId);
  return { id: tickerId, symbol, name, kind, currency, source: getSourceId(tickerId) };
}
