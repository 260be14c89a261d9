import { type DecimalSeparator, getDecimalSeparator } from "./decimalSeparator";

// Groups have three digits, except that the Indian system has two in all but the last.
const PATTERN_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  ".": /^([+-]?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  ",": /^([+-]?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Converts the characters of the Arabic and Persian number pads, and U+2212, to ASCII. */
function convertToAscii(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace("٫", ".")
    .replace("−", "-");
}

/** Returns `text` in the form -1234.56 with every digit kept, or null if it is not a number. */
export function normalizeDecimal(text: string, separator: DecimalSeparator): string | null {
  const match = PATTERN_BY_SEPARATOR[separator].exec(convertToAscii(text.trim()));
  if (!match) return null;
  const [, sign, integerPart = "", fractionPart = ""] = match;
  if (integerPart === "" && fractionPart === "") return null;
  const integerDigits = integerPart.replace(/\D/g, "") || "0";
  return `${sign === "-" ? "-" : ""}${integerDigits}${fractionPart ? `.${fractionPart}` : ""}`;
}

/** Parses a number typed in `locale`. Returns null if `text` is not one. */
export function parseDecimal(text: string, locale: string): number | null {
  const normalized = normalizeDecimal(text, getDecimalSeparator(locale));
  if (normalized === null) return null;
  const value = Number(normalized);
  return Number.isFinite(value) ? value : null;
}
