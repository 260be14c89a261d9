import { type DecimalSeparator, getLocaleForSeparator } from "../format/decimalSeparator";
import { formatChangePercent, getDirection } from "../format/formatChange";
import { MISSING_VALUE } from "../format/formatNumber";
import { formatQuotePrice } from "../format/formatPrice";
import { getDisplaySymbol } from "../prices/getDisplaySymbol";
import type { Quote } from "../prices/quote";
import { scaleSparkline } from "../widgets/scaleSparkline";
import type { ActivityTicker, FeaturedTicker } from "./activityProps";
import { formatCompactChange, formatCompactPrice, formatCompactSymbol } from "./formatCompact";
import { truncateForPayload } from "./truncateForPayload";

const MAX_NAME_BYTES = 64;
const MAX_COLUMN_PRICE_LENGTH = 9;

/** The parts of a ticker's props that depend neither on the time nor on the time zone. */
export interface FormattedQuote {
  column: Omit<ActivityTicker, "status" | "time">;
  featured: Omit<FeaturedTicker, "index" | "status" | "time" | "updatedAt" | "staleAt">;
}

// Quotes are immutable, and the relay shows the same quote object to many devices.
const cacheBySeparator: Record<DecimalSeparator, WeakMap<Quote, FormattedQuote>> = {
  ".": new WeakMap(),
  ",": new WeakMap(),
};

function formatQuote(quote: Quote, locale: string): FormattedQuote {
  const symbol = getDisplaySymbol(quote.tickerId);
  const compactSymbol = formatCompactSymbol(symbol);
  const compactChange = formatCompactChange(quote.changePct, locale);
  const direction = getDirection(quote.changePct);
  const priceFormat = { locale, precision: quote.precision };
  return {
    column: {
      symbol: compactSymbol,
      price: formatCompactPrice(quote.price, priceFormat, MAX_COLUMN_PRICE_LENGTH),
      change: compactChange,
      direction,
    },
    featured: {
      symbol,
      name: truncateForPayload(quote.name, MAX_NAME_BYTES),
      price: formatQuotePrice(quote, locale),
      change: formatChangePercent(quote.changePct, locale),
      direction,
      compactSymbol,
      compactPrice: formatCompactPrice(quote.price, priceFormat),
      compactChange,
      ...scaleSparkline(quote.sparkline, quote.dayOpen),
    },
  };
}

function formatMissingQuote(tickerId: string): FormattedQuote {
  const symbol = getDisplaySymbol(tickerId);
  const compactSymbol = formatCompactSymbol(symbol);
  const figures = { price: MISSING_VALUE, change: MISSING_VALUE, direction: "flat" } as const;
  return {
    column: { symbol: compactSymbol, ...figures },
    featured: {
      symbol,
      name: "",
      ...figures,
      compactSymbol,
      compactPrice: MISSING_VALUE,
      compactChange: MISSING_VALUE,
      ...scaleSparkline([], null),
    },
  };
}

export function formatActivityQuote(
  tickerId: string,
  quote: Quote | undefined,
  separator: DecimalSeparator,
): FormattedQuote {
  if (!quote) return formatMissingQuote(tickerId);
  const cache = cacheBySeparator[separator];
  let formatted = cache.get(quote);
  if (!formatted) {
    formatted = formatQuote(quote, getLocaleForSeparator(separator));
    cache.set(quote, formatted);
  }
  return formatted;
}
