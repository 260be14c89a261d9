import type { Quote } from "@/core/prices/quote";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";

/** Wednesday 2027-01-13, 12:00 in New York. */
export const TEST_START_MS = Date.UTC(2027, 0, 13, 17);

/** Returns a live quote, 10% up on the day, for a ticker of the simulated market. */
export function buildQuote(tickerId: string, overrides: Partial<Quote> = {}): Quote {
  const { name, kind, currency } = getSampleTicker(tickerId);
  return {
    tickerId,
    name,
    kind,
    currency,
    price: 110,
    precision: 2,
    isMarketClosed: false,
    delayMin: 0,
    updatedAt: TEST_START_MS,
    dayOpen: 100,
    changePct: 10,
    dayLow: 100,
    dayHigh: 110,
    sparkline: [100, 110],
    stale: false,
    ...overrides,
  };
}
