import type { TickerKind } from "../../prices/ticker";
import { getFieldError, type LotFields } from "../holding";
import type { Column } from "./columns";
import { type CostUnit, convertToMajorUnit, parseCostUnit } from "./costUnit";
import type { ConventionReader } from "./createConventionReader";
import { unescapeFormula } from "./formulaEscape";
import { quoteCell, Rejection } from "./importIssue";
import { splitNumberCell } from "./numberCell";

export interface HoldingRow extends LotFields {
  line: number;
  /** In upper case, and not yet matched to a ticker. */
  symbol: string;
  /** Present if the file states it. */
  kind?: TickerKind;
  /** The currencies that the cost can be in. Present if the file states a sign or a code. */
  currencies?: string[];
}

export type RowCells = Record<Column, string> & { line: number };

export interface RowContext {
  numberReader: ConventionReader;
  dateReader: ConventionReader;
  /** The unit in the header of the cost column. */
  headerUnit: CostUnit | undefined;
}

const KIND_PATTERNS: [TickerKind, RegExp][] = [
  ["crypto", /^(crypto|coin|token)/i],
  ["stock", /^(stock|share|equit|etf|fund)/i],
  ["index", /^index$/i],
  ["commodity", /^commodity$/i],
  ["currency", /^currency$/i],
];

const SYMBOL_PATTERN = /^[A-Z0-9^][A-Z0-9.=&^_/-]{0,29}$/;
const NON_PURCHASE_PATTERN = /\b(sell|sold|sale|withdraw|split)|^(s|short|dividend|fee)$/i;
const EMPTY_DATE_PATTERN = /^([-–—]*|n\/?a|null|none|various|unknown)$/i;

function readQuantity(cell: string, symbol: string, context: RowContext): string | Rejection {
  const { number, unit } = splitNumberCell(cell);
  const isKnownUnit = /^(|shares?|units?)$/i.test(unit) || unit.toUpperCase() === symbol;
  const quantity = isKnownUnit ? context.numberReader.readCell(number) : null;
  if (quantity !== null) return quantity;
  return new Rejection(
    cell ? `Quantity ${quoteCell(cell)} is not a number` : "Quantity is missing",
  );
}

function readCost(
  cells: RowCells,
  context: RowContext,
): Pick<HoldingRow, "costPerUnit" | "currencies"> | Rejection {
  if (!cells.cost) return new Rejection("Cost is missing. Enter 0 if there was none");
  const { number, unit: sign } = splitNumberCell(cells.cost);
  const signUnit = parseCostUnit(sign);
  const columnUnit = parseCostUnit(cells.currency);
  const cost = sign && !signUnit ? null : context.numberReader.readCell(number);
  if (cost === null) return new Rejection(`Cost ${quoteCell(cells.cost)} is not a number`);
  if (cost instanceof Rejection) return cost;
  if (cells.currency && !columnUnit) {
    return new Rejection(`Currency ${quoteCell(cells.currency)} is not a currency code`);
  }
  const units = [signUnit, context.headerUnit, columnUnit].filter((unit) => unit !== undefined);
  const [nearestUnit] = units;
  if (!nearestUnit) return { costPerUnit: cost };
  const currencies = nearestUnit.currencies.filter((currency) =>
    units.every((unit) => unit.currencies.includes(currency)),
  );
  if (currencies.length === 0) return new Rejection("The row names two different currencies");
  return { costPerUnit: convertToMajorUnit(cost, nearestUnit.exponent), currencies };
}

function readDate(cell: string, context: RowContext): string | Rejection | undefined {
  if (EMPTY_DATE_PATTERN.test(cell)) return undefined;
  const date = context.dateReader.readCell(cell);
  return date ?? new Rejection(`Date ${quoteCell(cell)} is not a date. Write it like 2025-08-15`);
}

export function readRow(cells: RowCells, context: RowContext): HoldingRow | Rejection {
  if ((cells.symbol + cells.cost + cells.date + cells.note).includes("\uFFFD")) {
    return new Rejection("A character is unreadable. Save the file as CSV UTF-8");
  }
  const symbol = cells.symbol.toUpperCase().replace(/^['$]/, "");
  if (!symbol) return new Rejection("Symbol is missing");
  if (!SYMBOL_PATTERN.test(symbol)) {
    return new Rejection(`${quoteCell(cells.symbol)} is not a ticker symbol`);
  }
  if (NON_PURCHASE_PATTERN.test(cells.action)) {
    return new Rejection(`${quoteCell(cells.action)} is not a purchase`);
  }
  const quantity = readQuantity(cells.quantity, symbol, context);
  if (quantity instanceof Rejection) return quantity;
  const cost = readCost(cells, context);
  if (cost instanceof Rejection) return cost;
  const purchaseDate = readDate(cells.date, context);
  if (purchaseDate instanceof Rejection) return purchaseDate;
  const note = unescapeFormula(cells.note);

  const fieldError =
    getFieldError("quantity", quantity) ??
    getFieldError("costPerUnit", cost.costPerUnit) ??
    getFieldError("note", note);
  if (fieldError) return new Rejection(fieldError);
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(cells.type))?.[0];
  const { line } = cells;
  return { line, symbol, kind, quantity, ...cost, purchaseDate, note: note || undefined };
}
