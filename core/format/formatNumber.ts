const MINUS_SIGN = "−";
export const MISSING_VALUE = "—";

export interface NumberFormatOptions {
  locale: string;
  /** ISO 4217 code. Without one, the text has no currency sign. */
  currency?: string | null;
  minFractionDigits: number;
  maxFractionDigits: number;
}

// Constructing an Intl.NumberFormat costs far more than formatting with one.
const formattersByKey = new Map<string, Intl.NumberFormat>();

function getFormatter(options: NumberFormatOptions): Intl.NumberFormat {
  const { locale, currency, minFractionDigits, maxFractionDigits } = options;
  const key = `${locale} ${currency ?? ""} ${minFractionDigits} ${maxFractionDigits}`;
  let formatter = formattersByKey.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      ...(currency ? { style: "currency", currency } : {}),
      minimumFractionDigits: minFractionDigits,
      maximumFractionDigits: maxFractionDigits,
    });
    formattersByKey.set(key, formatter);
  }
  return formatter;
}

/** Returns the sign of `value` after rounding it to `fractionDigits`: -1, 0 or 1. */
export function getRoundedSign(value: number, fractionDigits: number): number {
  return Math.abs(value) < 0.5 / 10 ** fractionDigits ? 0 : Math.sign(value);
}

/** Formats `value` with a typographic minus sign. A value that rounds to zero has no sign. */
export function formatNumber(value: number, options: NumberFormatOptions): string {
  const isNegative = getRoundedSign(value, options.maxFractionDigits) < 0;
  return (isNegative ? MINUS_SIGN : "") + getFormatter(options).format(Math.abs(value));
}

/** Like `formatNumber`, with a plus sign before a positive value. */
export function formatSignedNumber(value: number, options: NumberFormatOptions): string {
  const isPositive = getRoundedSign(value, options.maxFractionDigits) > 0;
  return (isPositive ? "+" : "") + formatNumber(value, options);
}
