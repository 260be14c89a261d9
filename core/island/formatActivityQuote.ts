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

// The relay formats six quotes for every push. A price is the same in all time zones, and changes
// repeat across tickers, so each is cached by its own key.
type Caches<Key, Value> = Record<DecimalSeparator, Map<Key, Value>>;
const priceCaches: Caches<string, { quote: Quote; texts: PriceTexts }> = {
  ".": new Map(),
  ",": new Map(),
};
const changeCaches: Caches<number | null, ChangeTexts> = { ".": new Map(), ",": new Map() };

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

export function getPriceTexts(
  tickerId: string,
  quote: Quote | undefined,
  separator: DecimalSeparator,
): PriceTexts {
  const cached = priceCaches[separator].get(tickerId);
  if (quote && cached && hasSamePriceTexts(quote, cached.quote)) return cached.texts;
  const texts = formatPriceTexts(tickerId, quote, getLocaleForSeparator(separator));
  if (quote) storeInCache(priceCaches[separator], tickerId, { quote, texts });
  return texts;
}

export function getChangeTexts(changePct: number | null, separator: DecimalSeparator): ChangeTexts {
  const basisPoints = changePct && Math.sign(changePct) * Math.round(Math.abs(changePct) * 100);
  const cached = changeCaches[separator].get(basisPoints);
  if (cached) return cached;
  const roundedPct = basisPoints && basisPoints / 100;
  const locale = getLocaleForSeparator(separator);
  return storeInCache(changeCaches[separator], basisPoints, {
    change: formatChangePercent(roundedPct, locale),
    compactChange: formatCompactChange(roundedPct, locale),
    direction: getDirection(roundedPct),
  });
}
