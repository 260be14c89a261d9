import Big from "big.js";
import type { Quote } from "../prices/quote";
import type { LotFields } from "./holding";
import type { Position } from "./position";

export type ValuationQuote = Pick<Quote, "price" | "dayOpen" | "currency" | "stale">;

export interface Figures {
  value: Big;
  profit: Big;
  /** Null when the cost is 0. */
  profitPct: number | null;
  /** Null until the price at midnight is known. */
  todayProfit: Big | null;
}

export interface Valuation {
  position: Position;
  /** Null until a quote or the ticker states it. */
  currency: string | null;
  /** Null when the ticker has no price. */
  figures: Figures | null;
  isStale: boolean;
}

export function buildFigures(value: Big, cost: Big, todayProfit: Big | null): Figures {
  const profit = value.minus(cost);
  const profitPct = cost.eq(0) ? null : (profit.toNumber() / cost.toNumber()) * 100;
  return { value, profit, profitPct, todayProfit };
}

/** A lot bought today has moved from its cost, and every other lot from `dayOpen`. */
function getOpeningValue(position: Position, dayOpen: number): Big {
  const { quantity, quantityBoughtToday, costBoughtToday } = position;
  return quantity.minus(quantityBoughtToday).times(dayOpen).plus(costBoughtToday);
}

export function valuePosition(position: Position, quote: ValuationQuote | undefined): Valuation {
  const currency = quote?.currency ?? position.ticker.currency;
  if (!quote) return { position, currency, figures: null, isStale: false };
  const value = position.quantity.times(quote.price);
  const todayProfit =
    quote.dayOpen === null ? null : value.minus(getOpeningValue(position, quote.dayOpen));
  const figures = buildFigures(value, position.cost, todayProfit);
  return { position, currency, figures, isStale: quote.stale };
}

export function valueLot({ quantity, costPerUnit }: LotFields, price: number): Figures {
  return buildFigures(Big(quantity).times(price), Big(quantity).times(costPerUnit), null);
}

const cacheByPosition = new WeakMap<Position, { quoteKey: string; valuation: Valuation }>();

/** Like `valuePosition`, but returns the same object while the quote's relevant fields are equal. */
export function getCachedValuation(
  position: Position,
  quote: ValuationQuote | undefined,
): Valuation {
  const quoteKey = [quote?.price, quote?.dayOpen, quote?.currency, quote?.stale].join();
  const cached = cacheByPosition.get(position);
  if (cached?.quoteKey === quoteKey) return cached.valuation;
  const valuation = valuePosition(position, quote);
  cacheByPosition.set(position, { quoteKey, valuation });
  return valuation;
}
