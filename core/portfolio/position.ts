import Big from "big.js";
import type { Ticker } from "../prices/ticker";
import type { Holding, LotFields } from "./holding";

/** The sums over a holding's lots. No part of it depends on a price. */
export interface Position {
  ticker: Ticker;
  lotCount: number;
  quantity: Big;
  cost: Big;
  /** Weighted by quantity. */
  averageCost: Big;
  quantityBoughtToday: Big;
  costBoughtToday: Big;
}

/** `today` is the user's calendar date as YYYY-MM-DD. */
export function aggregatePosition(
  { ticker, lots }: { ticker: Ticker; lots: LotFields[] },
  today?: string,
): Position {
  let quantity = Big(0);
  let cost = Big(0);
  let quantityBoughtToday = Big(0);
  let costBoughtToday = Big(0);
  for (const lot of lots) {
    const lotCost = Big(lot.quantity).times(lot.costPerUnit);
    quantity = quantity.plus(lot.quantity);
    cost = cost.plus(lotCost);
    if (today && lot.purchaseDate === today) {
      quantityBoughtToday = quantityBoughtToday.plus(lot.quantity);
      costBoughtToday = costBoughtToday.plus(lotCost);
    }
  }
  return {
    ticker,
    lotCount: lots.length,
    quantity,
    cost,
    averageCost: cost.div(quantity),
    quantityBoughtToday,
    costBoughtToday,
  };
}

const cacheByHolding = new WeakMap<Holding, { today: string; position: Position }>();

/** Like `aggregatePosition`, but an edit to one holding does not sum the others again. */
export function getCachedPosition(holding: Holding, today: string): Position {
  const cached = cacheByHolding.get(holding);
  if (cached?.today === today) return cached.position;
  const position = aggregatePosition(holding, today);
  cacheByHolding.set(holding, { today, position });
  return position;
}
