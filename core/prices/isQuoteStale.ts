import { MINUTE_MS } from "../time/clock";
import { type SourceQuote, STALE_AFTER_MS } from "./quote";

/** A closing price stays valid without confirmation, but only until the market may have reopened. */
const CLOSED_STALE_AFTER_MS = 30 * MINUTE_MS;

/** Returns whether the source has not confirmed `quote` recently enough to show it as current. */
export function isQuoteStale(
  { updatedAt, isMarketClosed }: Pick<SourceQuote, "updatedAt" | "isMarketClosed">,
  nowMs: number,
): boolean {
  // After the clock is set back, updatedAt lies in the future and the real age is unknown.
  const ageMs = Math.abs(nowMs - updatedAt);
  return ageMs >= (isMarketClosed ? CLOSED_STALE_AFTER_MS : STALE_AFTER_MS);
}
