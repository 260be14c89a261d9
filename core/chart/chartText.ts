import { formatNumber } from "../format/formatNumber";

const VOLUME_UNITS = ["", "K", "M", "B", "T"];

/** What a worklet needs to write a price like `formatPrice`, which depends on Intl. */
export interface ChartNumberFormat {
  /** A long integer in the locale's grouping, with # for each digit. */
  integerPattern: string;
  decimalSeparator: string;
  minFractionDigits: number;
  maxFractionDigits: number;
}

export function buildChartNumberFormat(
  locale: string,
  minFractionDigits: number,
  maxFractionDigits: number,
): ChartNumberFormat {
  const sample = formatNumber(111_111_111_111_111.1, {
    locale,
    minFractionDigits: 1,
    maxFractionDigits: 1,
  });
  const pattern = sample.replaceAll(sample.slice(-1), "#");
  return {
    integerPattern: pattern.slice(0, -2),
    decimalSeparator: pattern.slice(-2, -1),
    minFractionDigits,
    maxFractionDigits,
  };
}

function groupDigits(digits: string, pattern: string): string {
  "worklet";
  let text = "";
  let digitIndex = digits.length;
  for (let index = pattern.length - 1; index >= 0 && digitIndex > 0; index -= 1) {
    if (pattern[index] === "#") digitIndex -= 1;
    text = (pattern[index] === "#" ? digits.charAt(digitIndex) : pattern.charAt(index)) + text;
  }
  return digits.slice(0, digitIndex) + text;
}

/** Formats a non-negative `value` with exactly `fractionDigits`. */
export function formatFixed(
  value: number,
  fractionDigits: number,
  { integerPattern, decimalSeparator }: ChartNumberFormat,
): string {
  "worklet";
  const [integer, fraction] = value.toFixed(fractionDigits).split(".");
  return groupDigits(integer ?? "", integerPattern) + (fraction ? decimalSeparator + fraction : "");
}

/** Formats `price` without a currency sign and without zeros beyond the quoted precision. */
export function formatChartPrice(price: number, format: ChartNumberFormat): string {
  "worklet";
  const fraction = price.toFixed(format.maxFractionDigits).split(".")[1] ?? "";
  const usedDigits = fraction.replace(/0+$/, "").length;
  return formatFixed(price, Math.max(usedDigits, format.minFractionDigits), format);
}

/** Formats `volume` with about three digits and a unit, such as 12.3K. */
export function formatVolume(volume: number, format: ChartNumberFormat): string {
  "worklet";
  const rounded = Number(volume.toPrecision(3));
  const exponent = Math.floor(Math.log10(rounded));
  const unitIndex = Math.min(Math.max(Math.floor(exponent / 3), 0), VOLUME_UNITS.length - 1);
  const fractionDigits = Math.max(2 - (exponent - 3 * unitIndex), 0);
  return formatFixed(rounded / 1000 ** unitIndex, fractionDigits, format) + VOLUME_UNITS[unitIndex];
}

/** Returns texts such as "Sun", "Mar 14" and "03:00" for the `localTime` of a chart candle. */
export function getTimeParts(localTime: number): { weekday: string; date: string; clock: string } {
  "worklet";
  // ECMAScript fixes this format: "Sun, 14 Mar 2027 03:00:00 GMT".
  const text = new Date(localTime).toUTCString();
  return {
    weekday: text.slice(0, 3),
    date: `${text.slice(8, 11)} ${Number(text.slice(5, 7))}`,
    clock: text.slice(17, 22),
  };
}

export function formatCandleTime(localTime: number): string {
  "worklet";
  const { weekday, date, clock } = getTimeParts(localTime);
  return `${weekday}, ${date}, ${clock}`;
}
