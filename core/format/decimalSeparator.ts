import { formatNumber } from "./formatNumber";

export type DecimalSeparator = "." | ",";

export function getDecimalSeparator(locale: string): DecimalSeparator {
  const sample = formatNumber(0.5, { locale, minFractionDigits: 1, maxFractionDigits: 1 });
  return sample.includes(",") ? "," : ".";
}

/** The relay receives a separator instead of a locale, which would identify the user's region. */
export function getLocaleForSeparator(separator: DecimalSeparator): string {
  return separator === "," ? "de-DE" : "en-US";
}

/** Returns `locale` if it writes numbers with `separator`, and otherwise a locale that does. */
export function selectNumberLocale(locale: string, separator: DecimalSeparator): string {
  return getDecimalSeparator(locale) === separator ? locale : getLocaleForSeparator(separator);
}
