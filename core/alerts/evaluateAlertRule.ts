import { getChangePct } from "../prices/getChangePct";
import { MINUTE_MS } from "../time/clock";
import type { PriceSample } from "./createSampleList";
import type { PriceHistory } from "./priceHistory";

// A move of exactly the threshold must fire despite floating-point rounding.
const TOLERANCE_PCT = 1e-9;

export interface AlertInput {
  thresholdPct: number;
  windowMin: number;
  /** The time and price at which this rule last fired. */
  lastFiring?: PriceSample;
}

export interface PriceMove {
  referencePrice: number;
  changePct: number;
}

/**
 * History can be as coarse as one minute. Just after the cooldown it may thus still give the price
 * from before the move that was reported, and the price at the firing is the better reference.
 */
function selectReference(
  sample: PriceSample,
  lastFiring: PriceSample | undefined,
  windowStartMs: number,
): PriceSample {
  const isFiringCloser =
    lastFiring && lastFiring.time > sample.time && windowStartMs - lastFiring.time < MINUTE_MS;
  return isFiringCloser ? lastFiring : sample;
}

/** Returns the move that fires the rule at the current, fresh `price`, if there is one. */
export function evaluateAlertRule(
  { thresholdPct, windowMin, lastFiring }: AlertInput,
  price: number,
  history: Pick<PriceHistory, "getSampleAt">,
  nowMs: number,
): PriceMove | undefined {
  const windowStartMs = nowMs - windowMin * MINUTE_MS;
  if (lastFiring && lastFiring.time > windowStartMs) return undefined;
  const sample = history.getSampleAt(windowStartMs);
  if (!sample) return undefined;
  const referencePrice = selectReference(sample, lastFiring, windowStartMs).price;
  if (!(price > 0 && referencePrice > 0)) return undefined;
  const changePct = getChangePct(price, referencePrice);
  const hasReachedThreshold = Math.abs(changePct) >= thresholdPct - TOLERANCE_PCT;
  return hasReachedThreshold ? { referencePrice, changePct } : undefined;
}
