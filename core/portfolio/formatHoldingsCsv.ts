import Papa from "papaparse";
import type { DecimalSeparator } from "../format/decimalSeparator";
import { FORMULA_PATTERN } from "./csv/formulaEscape";
import type { Holding } from "./holding";

const HEADERS = ["Symbol", "Type", "Quantity", "Cost per unit", "Currency", "Date", "Note"];
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

function formatDecimal(decimal: string, separator: DecimalSeparator): string {
  // A fourth fraction digit keeps 1.234 from being read as a thousand.
  const unambiguous = /^[1-9]\d{0,2}\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal;
  return unambiguous.replace(".", separator);
}

/** Writes one row a lot. With a decimal comma, cells are separated by semicolons. */
export function formatHoldingsCsv(holdings: Holding[], separator: DecimalSeparator): string {
  const rows = holdings.flatMap(({ ticker, lots }) =>
    lots.map((lot) => [
      ticker.symbol,
      ticker.kind,
      formatDecimal(lot.quantity, separator),
      formatDecimal(lot.costPerUnit, separator),
      ticker.currency,
      lot.purchaseDate,
      lot.note,
    ]),
  );
  const delimiter = separator === "," ? ";" : ",";
  const csv = Papa.unparse([HEADERS, ...rows], { delimiter, escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
