import Big from "big.js";
import type { TickerKind } from "../../prices/ticker";
import { getFieldError, type LotFields, MAX_FRACTION_DIGITS } from "../holding";
import { type CostUnit, convertToMajorUnit, parseCostUnit } from "./costUnit";
import type { ConventionReader } from "./createConventionReader";
import { unescapeFormula } from "./formulaEscape";
import { quoteCell, Rejection } from "./importIssue";
import { splitNumberCell } from "./numberCell";
import { ENCODING_MESSAGE } from "./readTable";

export interface HoldingRow extends LotFields {
  line: number;
  /** In upper case, and not yet matched to a ticker. */
  symbol: string;
  /** Present if the file states it. */
  kind?: TickerKind;
  /** The currencies that the cost can be in. Present if the file states a sign or a code. */
  currencies?: string[];
}

export interface RowCells {
  line: number;
  symbol: string;
  quantity: string;
  cost: string;
  date: string;
  note: string;
  currency: string;
  type: string;
  action: string;
  saleDate: string;
}

export interface RowContext {
  numberReader: ConventionReader;
  dateReader: ConventionReader;
  /** The unit in the header of the cost column. */
  headerUnit: CostUnit | undefined;
  isTotalCost: boolean;
}

const KIND_PATTERNS: [TickerKind, RegExp][] = [
  ["crypto", /^(crypto|coin|token)/i],
  ["stock", /^(stock|share|equit|etf|fund)/i],
  ["index", /^index$/i],
  ["commodity", /^commodity$/i],
  ["currency", /^currency$/i],
];

const SYMBOL_PATTERN = /^[A-Z0-9^][A-Z0-9.=&^_/-]{0,29}$/;
const PURCHASE_ACTION_PATTERN =
  /^(you |market |limit |stop |stop limit |recurring )?(buy|bought|purchase|reinvest)|^(b|bot|bto|drip|long|hold)?$/i;
/** A "Type" column can also have an asset, account or order type, so it passes unless it matches. */
const NON_PURCHASE_TYPE_PATTERN =
  /\b(sell|sold|sale|withdraw|split|transfer out)|^(s|short|send|fee|(cash )?dividend)$/i;
const EMPTY_DATE_PATTERN = /^([-–—]*|n\/?a|null|none|various|unknown)$/i;

/** Returns the message for a row that is not a purchase that is still held. */
function getActionError({ action, type, saleDate }: RowCells): string | undefined {
  if (!PURCHASE_ACTION_PATTERN.test(action)) return `${quoteCell(action)} is not a purchase`;
  if (NON_PURCHASE_TYPE_PATTERN.test(type)) return `${quoteCell(type)} is not a purchase`;
  return EMPTY_DATE_PATTERN.test(saleDate)
    ? undefined
    : `This lot was sold on ${quoteCell(saleDate)}`;
}

/** Rounds, because a quotient or a spreadsheet's binary fraction can have too many digits. */
function getCostPerUnit(cost: string, quantity: string, { isTotalCost }: RowContext): string {
  if (!isTotalCost && cost.length <= MAX_FRACTION_DIGITS) return cost;
  return Big(cost)
    .div(isTotalCost ? quantity : 1)
    .round(MAX_FRACTION_DIGITS)
    .toFixed();
}

function readQuantity(cell: string, symbol: string, context: RowContext): string | Rejection {
  const { number, unit } = splitNumberCell(cell);
  const isKnownUnit = /^(|shares?|units?)$/i.test(unit) || unit.toUpperCase() === symbol;
  const quantity = isKnownUnit ? context.numberReader.readCell(number) : null;
  if (quantity === null) {
    return new Rejection(
      cell ? `Quantity ${quoteCell(cell)} is not a number` : "Quantity is missing",
    );
  }
  if (quantity instanceof Rejection) return quantity;
  const quantityError = getFieldError("quantity", quantity);
  return quantityError ? new Rejection(quantityError) : quantity;
}

function readCost(
  cells: RowCells,
  context: RowContext,
): { amount: string; currencies?: string[] } | Rejection {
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
  if (!nearestUnit) return { amount: cost };
  const currencies = nearestUnit.currencies.filter((currency) =>
    units.every((unit) => unit.currencies.includes(currency)),
  );
  if (currencies.length === 0) return new Rejection("The row names two different currencies");
  return { amount: convertToMajorUnit(cost, nearestUnit.exponent), currencies };
}

function readDate(cell: string, context: RowContext): string | Rejection | undefined {
  if (EMPTY_DATE_PATTERN.test(cell)) return undefined;
  const date = context.dateReader.readCell(cell);
  return date ?? new Rejection(`Date ${quoteCell(cell)} is not a date. Write it like 2025-08-15`);
}

export function readRow(cells: RowCells, context: RowContext): HoldingRow | Rejection {
  if ((cells.symbol + cells.quantity + cells.cost + cells.date + cells.note).includes("\uFFFD")) {
    return new Rejection(ENCODING_MESSAGE);
  }
  const symbol = cells.symbol.toUpperCase().replace(/^['$]/, "");
  if (!symbol) return new Rejection("Symbol is missing");
  if (!SYMBOL_PATTERN.test(symbol)) {
    return new Rejection(`${quoteCell(cells.symbol)} is not a ticker symbol`);
  }
  const actionError = getActionError(cells);
  if (actionError) return new Rejection(actionError);
  const quantity = readQuantity(cells.quantity, symbol, context);
  if (quantity instanceof Rejection) return quantity;
  const cost = readCost(cells, context);
  if (cost instanceof Rejection) return cost;
  const purchaseDate = readDate(cells.date, context);
  if (purchaseDate instanceof Rejection) return purchaseDate;
  const note = unescapeFormula(cells.note);
  const costPerUnit = getCostPerUnit(cost.amount, quantity, context);

  const fieldError =
    getFieldError("costPerUnit", costPerUnit) ?? (note && getFieldError("note", note));
  if (fieldError) return new Rejection(fieldError);
  return {
    line: cells.line,
    symbol,
    kind: KIND_PATTERNS.find(([, pattern]) => pattern.test(cells.type))?.[0],
    quantity,
    costPerUnit,
    currencies: cost.currencies,
    purchaseDate,
    note: note || undefined,
  };
}
