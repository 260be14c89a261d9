import { type DecimalSeparator, getLocaleForSeparator } from "../format/decimalSeparator";
import { type Direction, formatChangePercent, getDirection } from "../format/formatChange";
import { MISSING_VALUE } from "../format/formatNumber";
import { formatQuotePrice } from "../format/formatPrice";
import { getDisplaySymbol } from "../prices/getDisplaySymbol";
import type { Quote } from "../prices/quote";
import { formatCompactChange, formatCompactPrice, formatCompactSymbol } from "./formatCompact";
import { truncateForPayload } from "./truncateForPayload";

const MAX_NAME_BYTES = 64;
const MAX_COLUMN_PRICE_LENGTH = 9;
const MAX_CACHE_SIZE = 20_000;

export interface PriceTexts {
  symbol: string;
  compactSymbol: string;
  name: string;
  price: string;
  columnPrice: string;
  compactPrice: string;
}

export interface ChangeTexts {
  change: string;
  compactChange: string;
  direction: Direction;
}

/** Formats the quotes of a Live Activity for one decimal separator. */
export interface QuoteFormatter {
  getPriceTexts(tickerId: string, quote: Quote | undefined): PriceTexts;
  getChangeTexts(changePct: number | null): ChangeTexts;
}

function storeInCache<Key, Value>(cache: Map<Key, Value>, key: Key, value: Value): Value {
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(key, value);
  return value;
}

function formatPriceTexts(tickerId: string, quote: Quote | undefined, locale: string): PriceTexts {
  const symbol = getDisplaySymbol(tickerId);
  const format = { locale, precision: quote?.precision ?? 0 };
  return {
    symbol,
    compactSymbol: formatCompactSymbol(symbol),
    name: quote ? truncateForPayload(quote.name, MAX_NAME_BYTES) : "",
    price: quote ? formatQuotePrice(quote, locale) : MISSING_VALUE,
    columnPrice: quote
      ? formatCompactPrice(quote.price, format, MAX_COLUMN_PRICE_LENGTH)
      : MISSING_VALUE,
    compactPrice: quote ? formatCompactPrice(quote.price, format) : MISSING_VALUE,
  };
}

function hasSamePriceTexts(a: Quote, b: Quote): boolean {
  return (
    a.price === b.price &&
    a.precision === b.precision &&
    a.currency === b.currency &&
    a.kind === b.kind &&
    a.name === b.name
  );
}

function formatChangeTexts(changePct: number | null, locale: string): ChangeTexts {
  return {
    change: formatChangePercent(changePct, locale),
    compactChange: formatCompactChange(changePct, locale),
    direction: getDirection(changePct),
  };
}

/**
 * The relay formats six quotes for every push. A price is the same in all time zones, and changes
 * repeat across tickers, so each is cached by its own key.
 */
function createQuoteFormatter(separator: DecimalSeparator): QuoteFormatter {
  const locale = getLocaleForSeparator(separator);
  const priceByTickerId = new Map<string, { quote: Quote; texts: PriceTexts }>();
  const changeByBasisPoints = new Map<number | null, ChangeTexts>();

  return {
    getPriceTexts(tickerId, quote) {
      const cached = priceByTickerId.get(tickerId);
      if (quote && cached && hasSamePriceTexts(quote, cached.quote)) return cached.texts;
      const texts = formatPriceTexts(tickerId, quote, locale);
      if (quote) storeInCache(priceByTickerId, tickerId, { quote, texts });
      return texts;
    },

    getChangeTexts(changePct) {
      const basisPoints = changePct && Math.sign(changePct) * Math.round(Math.abs(changePct) * 100);
      const cached = changeByBasisPoints.get(basisPoints);
      if (cached) return cached;
      const texts = formatChangeTexts(basisPoints && basisPoints / 100, locale);
      return storeInCache(changeByBasisPoints, basisPoints, texts);
    },
  };
}

export const QUOTE_FORMATTERS: Record<DecimalSeparator, QuoteFormatter> = {
  ".": createQuoteFormatter("."),
  ",": createQuoteFormatter(","),
};
