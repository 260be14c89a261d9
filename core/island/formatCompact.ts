import { formatChangePercent } from "../format/formatChange";
import { formatNumber } from "../format/formatNumber";
import { formatPrice } from "../format/formatPrice";

/** The number of characters that a 52 pt island region holds without scaling far down. */
const MAX_COMPACT_LENGTH = 7;

const SIGNIFICANT_DIGITS = 4;
const SUBSCRIPT_DIGITS = "₀₁₂₃₄₅₆₇₈₉";
const UNITS = [
  { suffix: "T", size: 1e12 },
  { suffix: "B", size: 1e9 },
  { suffix: "M", size: 1e6 },
];

function formatSignificantDigits(value: number, locale: string): string {
  const exponent = Math.floor(Math.log10(Math.abs(value)));
  const maxFractionDigits = Math.min(20, Math.max(0, SIGNIFICANT_DIGITS - 1 - exponent));
  return formatNumber(value, { locale, minFractionDigits: 0, maxFractionDigits });
}

/** Replaces three or more leading fraction zeros with their count: 0.00001462 is 0.0₄1462. */
function collapseLeadingZeros(text: string): string {
  return text.replace(/(0[.,])(0{3,})/, (_match, prefix: string, zeros: string) => {
    const count = [...String(zeros.length)].map((digit) => SUBSCRIPT_DIGITS[Number(digit)]);
    return `${prefix}0${count.join("")}`;
  });
}

/**
 * Formats `price` without a currency sign, shortening it when it exceeds `maxLength` characters.
 * The result keeps at least four significant digits, so a price below 0.01 can take 8 characters.
 */
export function formatCompactPrice(
  price: number,
  { locale, precision }: { locale: string; precision: number },
  maxLength = MAX_COMPACT_LENGTH,
): string {
  const fullText = formatPrice(price, { locale, precision });
  if (fullText.length <= maxLength) return fullText;
  const roundedText = formatSignificantDigits(price, locale);
  if (roundedText.length <= maxLength) return roundedText;
  const rounded = Number(price.toPrecision(SIGNIFICANT_DIGITS));
  const unit = UNITS.find(({ size }) => Math.abs(rounded) >= size);
  if (unit) return formatSignificantDigits(rounded / unit.size, locale) + unit.suffix;
  return collapseLeadingZeros(roundedText);
}

/** Formats `changePct` with fewer fraction digits as it grows: +2.41%, +24.1%, +241%. */
export function formatCompactChange(changePct: number | null, locale: string): string {
  const integerDigitCount = String(Math.trunc(Math.abs(changePct ?? 0))).length;
  return formatChangePercent(changePct, locale, Math.max(0, 3 - integerDigitCount));
}

/** Shortens a long symbol, first by dropping its exchange suffix and then by truncating it. */
export function formatCompactSymbol(symbol: string): string {
  if (symbol.length <= MAX_COMPACT_LENGTH) return symbol;
  const base = symbol.replace(/\.[A-Z]+$/, "");
  return base.length <= MAX_COMPACT_LENGTH ? base : `${base.slice(0, MAX_COMPACT_LENGTH - 1)}…`;
}
