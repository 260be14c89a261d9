import { getChangePct } from "@/core/prices/getChangePct";
import { isQuoteStale } from "@/core/prices/isQuoteStale";
import type { Quote } from "@/core/prices/quote";
import { getLocalMidnightMs } from "@/core/time/localDay";

/** Returns `quote` with its stale flag brought up to date, or the same object if it is. */
export function ageQuote(quote: Quote, nowMs: number): Quote {
  const stale = isQuoteStale(quote, nowMs);
  return stale === quote.stale ? quote : { ...quote, stale };
}

/**
 * A new price arrives before its day series. Until then it borrows the day figures of the stored
 * quote, provided that both belong to the same local day.
 */
export function mergeQuote(quote: Quote, stored: Quote | undefined, tzOffsetMin: number): Quote {
  if (quote.dayOpen !== null || !stored?.dayOpen) return quote;
  const midnightMs = getLocalMidnightMs(quote.updatedAt, tzOffsetMin);
  if (midnightMs !== getLocalMidnightMs(stored.updatedAt, tzOffsetMin)) return quote;
  const { dayOpen, dayLow, dayHigh, sparkline } = stored;
  return {
    ...quote,
    dayOpen,
    changePct: getChangePct(quote.price, dayOpen),
    dayLow: Math.min(dayLow ?? quote.price, quote.price),
    dayHigh: Math.max(dayHigh ?? quote.price, quote.price),
    sparkline,
  };
}
