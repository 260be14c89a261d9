const MAX_POINT_COUNT = 24;
const MAX_VALUE = 100;

/** A series scaled to integers from 0 to 100, because a widget's chart has no y-domain option. */
export interface ScaledSparkline {
  /** Empty when there are fewer than two prices. */
  points: number[];
  /** The day's opening price on the same scale. */
  baseline: number;
}

function scalePrice(price: number, low: number, high: number): number {
  return low === high ? MAX_VALUE / 2 : Math.round(((price - low) / (high - low)) * MAX_VALUE);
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
  const reference = dayOpen ?? (prices[0] as number);
  let low = reference;
  let high = reference;
  for (let index = 0; index < pointCount; index += 1) {
    const price = prices[Math.round(index * step)] as number;
    samples.push(price);
    low = Math.min(low, price);
    high = Math.max(high, price);
  }
  const points: number[] = [];
  for (const price of samples) points.push(scalePrice(price, low, high));
  return { points, baseline: scalePrice(reference, low, high) };
}
