import Big from "big.js";
import { normalizeDecimal } from "../../format/parseDecimal";
import type { Reading } from "./createConventionReader";

// Groups: sign, unit, number with any exponent, unit. Spreadsheets mark text with an apostrophe.
const CELL_PATTERN = /^'?([+\-−]?)([^\d.,+\-−]*)([+\-−]?[.,]?\d(?:.*\d)?[.,]?)([^\d]*)$/;
/** Matches a number in stored form that has no reading as a grouped number, unlike 1.234. */
const PLAIN_NUMBER_PATTERN = /^(0|[1-9]\d*)(\.(?!\d{3}$)\d*[1-9])?$/;
const MAX_CELL_LENGTH = 80;

/** Separates the number from the text around it: "$1,200.50" has the unit "$". */
export function splitNumberCell(cell: string): { number: string; unit: string } {
  if (cell.length > MAX_CELL_LENGTH) return { number: "", unit: "" };
  if (/^[\d.,]+$/.test(cell)) return { number: cell, unit: "" };
  // East Asian keyboards type full-width forms of the ASCII characters.
  const text = cell.replace(/[！-～]/g, (character) => character.normalize("NFKC"));
  const match = CELL_PATTERN.exec(text);
  if (!match) return { number: "", unit: "" };
  const [, sign = "", prefix = "", digits = "", suffix = ""] = match;
  return { number: sign + digits, unit: (prefix + suffix).trim() };
}

/** Reads `number` with a decimal point and with a decimal comma. */
export function getNumberReadings(number: string): Reading[] {
  // Most cells take this path, which is several times faster.
  if (PLAIN_NUMBER_PATTERN.test(number)) {
    const reading = { convention: ".", value: number };
    return number.includes(".") ? [reading] : [reading, { convention: ",", value: number }];
  }
  // Spreadsheets write small prices such as 1.462E-05.
  const [, mantissa = "", exponent = ""] = /^(.*?)(e[+-]?\d{1,2})?$/i.exec(number) ?? [];
  const readings: Reading[] = [];
  for (const separator of [".", ","] as const) {
    // A mantissa is never grouped.
    const isGrouped = exponent !== "" && mantissa.includes(separator === "." ? "," : ".");
    const decimal = isGrouped ? null : normalizeDecimal(mantissa, separator);
    if (decimal === null) continue;
    readings.push({ convention: separator, value: Big(decimal + exponent).toFixed() });
  }
  return readings;
}
