import { z } from "zod";
import type { SourceQuote } from "../quote";
import type { Ticker } from "../ticker";

/** A USD product that is open for trading. */
export interface Coin {
  ticker: Ticker;
  productId: string;
  precision: number;
}

/** Coinbase sends prices as decimal strings. */
export const priceSchema = z.string().transform(Number).pipe(z.number().positive());

export function buildCoinQuote(
  { ticker, precision }: Coin,
  price: number,
  nowMs: number,
): SourceQuote {
  return {
    tickerId: ticker.id,
    name: ticker.name,
    kind: ticker.kind,
    price,
    currency: ticker.currency,
    precision,
    isMarketClosed: false,
    delayMin: 0,
    updatedAt: nowMs,
  };
}
