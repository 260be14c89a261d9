import type { Candle } from "../prices/candle";
import type { ChartLayout } from "./chartLayout";
import { getVisibleRange, type Viewport } from "./viewport";

export const MAX_PRICE_TICKS = 6;

const STEP_MANTISSAS = [1, 2, 5, 10];

export type PriceRange = { low: number; high: number };

export interface PriceTicks {
  prices: number[];
  /** How many fraction digits distinguish neighboring ticks. */
  fractionDigits: number;
}

/**
 * Returns the extremes of the visible candles, or null if there are none. A narrow range is
 * widened around its middle until its ticks differ within `fractionDigits`.
 */
export function fitPriceRange(
  candles: Candle[],
  viewport: Viewport,
  fractionDigits: number,
): PriceRange | null {
  "worklet";
  const { start, end } = getVisibleRange(viewport, candles.length);
  if (start === end) return null;
  let low = Number.POSITIVE_INFINITY;
  let high = 0;
  for (const candle of candles.slice(start, end)) {
    low = Math.min(low, candle.low);
    high = Math.max(high, candle.high);
  }
  const minSpan = (MAX_PRICE_TICKS - 2) / 10 ** fractionDigits;
  const padding = Math.max(minSpan - (high - low), 0) / 2;
  return { low: low - padding, high: high + padding };
}

export function getPriceY(price: number, { low, high }: PriceRange, layout: ChartLayout): number {
  "worklet";
  const { priceTop, priceBottom } = layout;
  return priceTop + ((high - price) / (high - low)) * (priceBottom - priceTop);
}

/** Returns up to `MAX_PRICE_TICKS` round prices. It replaces d3's ticks, which is no worklet. */
export function getPriceTicks({ low, high }: PriceRange): PriceTicks {
  "worklet";
  // The margin keeps rounding errors from admitting one tick too many.
  const minStep = (high - low) / (MAX_PRICE_TICKS - 0.1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MANTISSAS.find((value) => value * magnitude >= minStep) ?? 10);
  const prices: number[] = [];
  for (let multiple = Math.ceil(low / step); multiple * step <= high; multiple += 1) {
    prices.push(multiple * step);
  }
  return { prices, fractionDigits: Math.max(Math.ceil(-Math.log10(step) - 0.01), 0) };
}
