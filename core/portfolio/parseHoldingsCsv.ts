import { getDecimalSeparator } from "../format/decimalSeparator";
import { type Column, type ColumnIndexes, findColumnIndexes, getHeaderUnit } from "./csv/columns";
import { selectCostColumn } from "./csv/costColumn";
import { parseCostUnit } from "./csv/costUnit";
import { createConventionReader } from "./csv/createConventionReader";
import { createDateCellReader } from "./csv/dateCell";
import {
  type ImportAnswers,
  type ImportError,
  type ImportQuestion,
  quoteCell,
  Rejection,
} from "./csv/importIssue";
import { getNumberReadings, splitNumberCell } from "./csv/numberCell";
import { type HoldingRow, type RowCells, type RowContext, readRow } from "./csv/readRow";
import { ENCODING_MESSAGE, readTable, type Table, type TableRow } from "./csv/readTable";
import { formatCalendarDate } from "./formatFigures";
import { formatAmountInput } from "./lotForm";

export interface ParsedHoldings {
  rows: HoldingRow[];
  errors: ImportError[];
  /** Includes the answered questions, so that the user can change an answer. */
  questions: ImportQuestion[];
}

const TOTAL_LABEL_PATTERN = /^(sub|grand |account |portfolio )?totals?( value| cost)?:?$/i;
const SPLIT_NUMBER_PATTERN = /^\D*[1-9]\d{0,2},\d{3}(\.\d+)?$/;

function selectCells(
  { line, cells }: TableRow,
  indexes: ColumnIndexes,
  costIndex: number,
): RowCells {
  const getCell = (column: Column): string => {
    const index = indexes[column][0];
    return index === undefined ? "" : (cells[index] ?? "");
  };
  return {
    line,
    symbol: getCell("symbol"),
    quantity: getCell("quantity"),
    cost: cells[costIndex] ?? "",
    date: getCell("date"),
    note: getCell("note"),
    currency: getCell("currency"),
    type: getCell("type"),
    action: getCell("action"),
    saleDate: getCell("saleDate"),
  };
}

function isTotalRow({ cells }: TableRow, symbol: string): boolean {
  return symbol
    ? TOTAL_LABEL_PATTERN.test(symbol)
    : cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
}

/** Returns the error of a row whose cells may have shifted into the wrong columns. */
function getStructureError(row: TableRow, table: Table, hasFittingRow: boolean): string | null {
  if (row.hasQuoteError) {
    const extent = row.lastLine > row.line ? `, which hides the lines up to ${row.lastLine}` : "";
    return `A quotation mark is not closed properly${extent}`;
  }
  const extraCells = row.cells.slice(table.headers.length);
  // Empty extra cells on every row are trailing delimiters. On some rows, a comma split a number.
  const isShifted = extraCells.length > 0 && table.delimiter === "," && hasFittingRow;
  if (!isShifted && !extraCells.some(Boolean)) return null;
  return `The row has more cells than the header. Put quotes around a value that contains ${quoteCell(table.delimiter)}`;
}

/** In a row that omits its note, an unquoted 1,500.25 fills both the cost and the note column. */
function getSplitCostError({ cost, note }: RowCells): string | null {
  const joinedText = `${cost},${note}`;
  if (!SPLIT_NUMBER_PATTERN.test(joinedText)) return null;
  return `${quoteCell(joinedText)} could be one cost, or a cost and a note. Put quotes around the cost, or write it with a decimal point and no comma`;
}

function findRepeatedHeader(headers: string[], indexes: ColumnIndexes): string | undefined {
  return [indexes.symbol, indexes.quantity]
    .map((columnIndexes) => columnIndexes.map((index) => headers[index] ?? ""))
    .find(([first, second]) => first?.toLowerCase() === second?.toLowerCase())?.[0];
}

function createRowContext(
  rows: RowCells[],
  table: Table,
  locale: string,
  answers: ImportAnswers,
): Pick<RowContext, "numberReader" | "dateReader"> {
  // Programs separate cells with commas only where numbers have a decimal point.
  const isPointExpected = table.delimiter === "," && getDecimalSeparator(locale) === ".";
  return {
    numberReader: createConventionReader({
      questionId: "decimalSeparator",
      cells: rows
        .flatMap((row) => [row.quantity, row.cost])
        .map((cell) => splitNumberCell(cell).number),
      getReadings: getNumberReadings,
      formatValue: (decimal) => formatAmountInput(decimal, locale),
      defaultConvention: isPointExpected ? "." : undefined,
      answers,
    }),
    dateReader: createConventionReader({
      questionId: "dateOrder",
      cells: rows.map((row) => row.date),
      getReadings: createDateCellReader(locale),
      formatValue: formatCalendarDate,
      answers,
    }),
  };
}

function refuseFile(rejection: Rejection, question?: ImportQuestion): ParsedHoldings {
  return { rows: [], errors: [{ line: 0, ...rejection }], questions: question ? [question] : [] };
}

/** Reads lots from a CSV file. A row with an ambiguous value is an error until `answers` settle it. */
export function parseHoldingsCsv(
  text: string,
  locale: string,
  answers: ImportAnswers = {},
): ParsedHoldings {
  const table = readTable(text);
  if (table instanceof Rejection) return refuseFile(table);
  const { headers } = table;
  const indexes = findColumnIndexes(headers);
  const repeatedHeader = findRepeatedHeader(headers, indexes);
  if (repeatedHeader) {
    return refuseFile(
      new Rejection(`Two columns are named ${quoteCell(repeatedHeader)}. Rename or delete one.`),
    );
  }
  const { costColumn, question: costQuestion } = selectCostColumn(headers, indexes, answers);
  if (costColumn instanceof Rejection) return refuseFile(costColumn, costQuestion);
  const headerUnit = getHeaderUnit(headers[costColumn.index] ?? "");
  if (headerUnit.includes("\uFFFD")) return refuseFile(new Rejection(`${ENCODING_MESSAGE}.`));

  const errors = [...table.errors];
  // A footnote is shorter than the header too, so only a row with a cost counts.
  const hasFittingRow = table.rows.some(
    ({ cells }) => cells.length <= headers.length && cells[costColumn.index],
  );
  const isNoteAfterCost = table.delimiter === "," && indexes.note[0] === costColumn.index + 1;
  const intactRows: RowCells[] = [];
  for (const row of table.rows) {
    const cells = selectCells(row, indexes, costColumn.index);
    const message =
      getStructureError(row, table, hasFittingRow) ??
      (isNoteAfterCost ? getSplitCostError(cells) : null);
    if (message) errors.push({ line: row.line, message });
    else if (!isTotalRow(row, cells.symbol)) intactRows.push(cells);
  }

  const context = {
    ...createRowContext(intactRows, table, locale, answers),
    headerUnit: parseCostUnit(headerUnit),
    isTotalCost: costColumn.isTotal,
  };
  const rows: HoldingRow[] = [];
  for (const cells of intactRows) {
    const row = readRow(cells, context);
    if (row instanceof Rejection) errors.push({ line: cells.line, ...row });
    else rows.push(row);
  }

  const questions = [costQuestion, context.numberReader.question, context.dateReader.question];
  return {
    rows,
    errors: errors.sort((a, b) => a.line - b.line),
    questions: questions.filter((question) => question !== undefined),
  };
}
