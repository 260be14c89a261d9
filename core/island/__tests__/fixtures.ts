import type { Quote } from "../../prices/quote";
import { type ActivityInput, buildActivityProps } from "../buildActivityProps";

export const NOW_MS = Date.UTC(2026, 5, 10, 13, 41, 20);

export function createQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    tickerId: "crypto:BTC",
    name: "Bitcoin",
    kind: "crypto",
    price: 67412.8,
    currency: "USD",
    precision: 2,
    isMarketClosed: false,
    delayMin: 0,
    updatedAt: NOW_MS - 4000,
    dayOpen: 65826.39,
    changePct: 2.41,
    dayLow: 65700,
    dayHigh: 67500,
    sparkline: [65826.39, 65700, 66900, 67500, 67412.8],
    stale: false,
    ...overrides,
  };
}

export function buildProps(quotes: Quote[], overrides: Partial<ActivityInput> = {}) {
  return buildActivityProps({
    tickerIds: quotes.map((quote) => quote.tickerId),
    getQuote: (tickerId) => quotes.find((quote) => quote.tickerId === tickerId),
    rotationIndex: 0,
    pillMode: "priceChange",
    decimalSeparator: ".",
    tzOffsetMin: -240,
    nowMs: NOW_MS,
    ...overrides,
  });
}
