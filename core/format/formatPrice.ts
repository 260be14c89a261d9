import type { TickerKind } from "../prices/ticker";
import { formatNumber, MISSING_VALUE, type NumberFormatOptions } from "./formatNumber";

const MIN_SIGNIFICANT_DIGITS = 4;
const MAX_FRACTION_DIGITS = 20;
const CURRENCIES_WITHOUT_MINOR_UNIT = new Set(["JPY", "KRW", "CLP", "ISK", "VND"]);

export interface PriceFormatOptions {
  locale: string;
  /** ISO 4217 code. Without one, the text has no currency sign. */
  currency?: string | null;
  /** The number of fraction digits that the source quotes. */
  precision?: number;
}

export function getCurrencyFractionDigits(currency?: string | null): number {
  return currency && CURRENCIES_WITHOUT_MINOR_UNIT.has(currency) ? 0 : 2;
}

/** Returns the digit counts that show `price` with at least four significant digits. */
export function getPriceNumberFormat(
  price: number,
  { locale, currency, precision }: PriceFormatOptions,
): NumberFormatOptions {
  const magnitude = Math.abs(price);
  const minFractionDigits = precision ?? getCurrencyFractionDigits(currency);
  const leadingDigitExponent = magnitude === 0 ? 0 : Math.floor(Math.log10(magnitude));
  const significantFractionDigits = MIN_SIGNIFICANT_DIGITS - 1 - leadingDigitExponent;
  // Exchange rates and prices converted from minor units have four fraction digits.
  const quotedFractionDigits = precision ?? (magnitude < 10 ? 4 : 2);
  const maxFractionDigits = Math.max(quotedFractionDigits, significantFractionDigits);
  return {
    locale,
    currency,
    minFractionDigits: Math.min(minFractionDigits, MAX_FRACTION_DIGITS),
    maxFractionDigits: Math.min(maxFractionDigits, MAX_FRACTION_DIGITS),
  };
}

export function formatPrice(price: number, options: PriceFormatOptions): string {
  if (!Number.isFinite(price)) return MISSING_VALUE;
  return formatNumber(price, getPriceNumberFormat(price, options));
}

interface QuotedInstrument {
  kind: TickerKind;
  currency: string | null;
  precision: number;
}

/** Index levels and exchange rates are not amounts of money, so they get no currency sign. */
export function getQuoteFormat(quote: QuotedInstrument, locale: string): PriceFormatOptions {
  const hasCurrencySign = quote.kind !== "index" && quote.kind !== "currency";
  return { locale, currency: hasCurrencySign ? quote.currency : null, precision: quote.precision };
}

export function formatQuotePrice(
  quote: QuotedInstrument & { price: number },
  locale: string,
): string {
  return formatPrice(quote.price, getQuoteFormat(quote, locale));
}
