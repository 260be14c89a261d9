const MAX_POINT_COUNT = 24;
const MAX_VALUE = 100;

/** A series scaled to integers from 0 to 100, because a widget's chart has no y-domain option. */
export interface ScaledSparkline {
  /** Empty when there are fewer than two prices. */
  points: number[];
  /** The day's opening price on the same scale. */
  baseline: number;
}

/** Samples `prices` evenly, keeping the first and the last, and scales them with `dayOpen`. */
export function scaleSparkline(
  prices: number[],
  dayOpen: number | null,
  maxPointCount = MAX_POINT_COUNT,
): ScaledSparkline {
  const pointCount = Math.min(prices.length, maxPointCount);
  if (pointCount < 2) return { points: [], baseline: 0 };
  const step = (prices.length - 1) / (pointCount - 1);
  const samples: number[] = [];
  for (let index = 0; index < pointCount; index += 1) {
    samples.push(prices[Math.round(index * step)] as number);
  }
  const reference = dayOpen ?? (samples[0] as number);
  const low = Math.min(reference, ...samples);
  const range = Math.max(reference, ...samples) - low;
  const scalePrice = (price: number): number =>
    range === 0 ? MAX_VALUE / 2 : Math.round(((price - low) / range) * MAX_VALUE);
  return { points: samples.map(scalePrice), baseline: scalePrice(reference) };
}
