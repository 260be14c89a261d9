import type { ChartCandle } from "./chartCandle";
import type { ChartLayout } from "./chartLayout";
import { type ChartNumberFormat, formatFixed, getTimeParts } from "./chartText";
import { getPriceTicks, getPriceY, type PriceRange } from "./priceScale";
import { DAY_RANK } from "./timeRank";
import { getCandleX, getVisibleRange, type Viewport } from "./viewport";

export interface AxisLabel {
  text: string;
  /** The center of the label along its axis, in points. */
  position: number;
}

export function buildPriceLabels(
  priceRange: PriceRange,
  format: ChartNumberFormat,
  layout: ChartLayout,
): AxisLabel[] {
  "worklet";
  const ticks = getPriceTicks(priceRange);
  // Whole numbers need no fraction. Any other tick has at least the quoted precision.
  const fractionDigits =
    ticks.fractionDigits && Math.max(ticks.fractionDigits, format.minFractionDigits);
  return ticks.prices
    .filter((price) => price > 0)
    .map((price) => ({
      text: formatFixed(price, fractionDigits, format),
      position: getPriceY(price, priceRange, layout),
    }));
}

/** Of two candles with the same rank, the newer one wins. */
function outranksNeighbors(candles: ChartCandle[], index: number, minDistance: number): boolean {
  "worklet";
  const rank = candles[index]?.timeRank ?? 0;
  for (let distance = 1; distance < minDistance; distance += 1) {
    const older = candles[index + distance];
    const newer = candles[index - distance];
    if ((older && older.timeRank > rank) || (newer && newer.timeRank >= rank)) return false;
  }
  return true;
}

export function getMaxTimeLabelCount({ plotWidth, timeLabelWidth }: ChartLayout): number {
  return Math.ceil(plotWidth / timeLabelWidth) + 1;
}

/**
 * Labels each candle whose time is rounder than that of all others within a label's width.
 * The choice does not depend on the scroll offset, so labels move with their candles.
 */
export function buildTimeLabels(
  candles: ChartCandle[],
  viewport: Viewport,
  { plotWidth, timeLabelWidth }: ChartLayout,
): AxisLabel[] {
  "worklet";
  const { start, end } = getVisibleRange(viewport, candles.length);
  const minDistance = (timeLabelWidth / plotWidth) * viewport.visibleCount;
  const labels: AxisLabel[] = [];
  for (let index = start; index < end; index += 1) {
    const candle = candles[index];
    if (!candle || !outranksNeighbors(candles, index, minDistance)) continue;
    const { date, clock } = getTimeParts(candle.localTime);
    const text = candle.timeRank >= DAY_RANK ? date : clock;
    labels.push({ text, position: getCandleX(index, viewport, plotWidth) });
  }
  return labels;
}
