import { formatSignedNumber, getRoundedSign, MISSING_VALUE } from "./formatNumber";
import { getPriceNumberFormat, type PriceFormatOptions } from "./formatPrice";

export type Direction = "up" | "down" | "flat";

/** Returns the direction that agrees with the sign printed by `formatChangePercent`. */
export function getDirection(changePct: number | null, fractionDigits = 2): Direction {
  const sign = getRoundedSign(changePct ?? 0, fractionDigits);
  if (sign === 0) return "flat";
  return sign > 0 ? "up" : "down";
}

export function formatChangePercent(
  changePct: number | null,
  locale: string,
  fractionDigits = 2,
): string {
  if (changePct === null) return MISSING_VALUE;
  const format = { locale, minFractionDigits: fractionDigits, maxFractionDigits: fractionDigits };
  return `${formatSignedNumber(changePct, format)}%`;
}

/** Formats `price - dayOpen` with the digits of `price` and without a currency sign. */
export function formatChangeValue(
  price: number,
  dayOpen: number | null,
  options: PriceFormatOptions,
): string {
  if (dayOpen === null) return MISSING_VALUE;
  const format = { ...getPriceNumberFormat(price, options), currency: null };
  return formatSignedNumber(price - dayOpen, format);
}
