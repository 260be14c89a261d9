import { getDecimalSeparator } from "../format/decimalSeparator";
import {
  COLUMNS,
  type Column,
  findColumnIndexes,
  findCostIndexes,
  getHeaderUnit,
  normalizeHeader,
} from "./csv/columns";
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
import { readTable, type Table, type TableRow } from "./csv/readTable";
import { formatCalendarDate } from "./formatFigures";
import { formatAmountInput } from "./lotForm";

export interface ParsedHoldings {
  rows: HoldingRow[];
  errors: ImportError[];
  /** Includes the answered questions, so that the user can change an answer. */
  questions: ImportQuestion[];
}

const COST_COLUMN_QUESTION_ID = "costColumn";
const TOTAL_ROW_PATTERN = /^(sub|grand |account )?totals?:?$/i;

function selectCostColumn(
  { headers }: Table,
  answers: ImportAnswers,
): { costIndex?: number; question?: ImportQuestion } {
  const indexes = findCostIndexes(headers.map(normalizeHeader));
  if (indexes.length === 1) return { costIndex: indexes[0] };
  return {
    costIndex: indexes.find((index) => String(index) === answers[COST_COLUMN_QUESTION_ID]),
    question: {
      id: COST_COLUMN_QUESTION_ID,
      kind: "format",
      prompt: "Which column has the cost per unit?",
      options: indexes.map((index) => ({
        value: String(index),
        label: `${quoteCell(headers[index] ?? "")} (column ${index + 1})`,
      })),
    },
  };
}

function createCellSelector({ headers }: Table, costIndex: number): (row: TableRow) => RowCells {
  const headerKeys = headers.map(normalizeHeader);
  const indexByColumn = new Map(
    COLUMNS.map((column) => [column, findColumnIndexes(headerKeys, column)[0]]),
  );
  return ({ line, cells }) => {
    const getCell = (column: Column): string => cells[indexByColumn.get(column) ?? -1] ?? "";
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
    };
  };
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

function createRowContext(
  rows: RowCells[],
  table: Table,
  locale: string,
  answers: ImportAnswers,
): Omit<RowContext, "headerUnit"> {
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

/** Reads lots from a CSV file. A row with an ambiguous value is an error until `answers` settle it. */
export function parseHoldingsCsv(
  text: string,
  locale: string,
  answers: ImportAnswers = {},
): ParsedHoldings {
  const table = readTable(text);
  if (table instanceof Rejection) {
    return { rows: [], errors: [{ line: 0, message: table.message }], questions: [] };
  }
  const { costIndex, question: costQuestion } = selectCostColumn(table, answers);
  if (costIndex === undefined) {
    const labels = costQuestion?.options.map(({ label }) => label).join(" or ");
    const message = `The cost per unit is ambiguous: it could be ${labels}`;
    const errors = [{ line: 0, message, questionId: COST_COLUMN_QUESTION_ID }];
    return { rows: [], errors, questions: costQuestion ? [costQuestion] : [] };
  }

  const errors: ImportError[] = [];
  const selectCells = createCellSelector(table, costIndex);
  const hasFittingRow = table.rows.some(({ cells }) => cells.length <= table.headers.length);
  const intactRows: RowCells[] = [];
  for (const row of table.rows) {
    const message = getStructureError(row, table, hasFittingRow);
    const cells = selectCells(row);
    if (message) errors.push({ line: row.line, message });
    else if (!TOTAL_ROW_PATTERN.test(cells.symbol)) intactRows.push(cells);
  }

  const headerUnit = parseCostUnit(getHeaderUnit(table.headers[costIndex] ?? ""));
  const context = { ...createRowContext(intactRows, table, locale, answers), headerUnit };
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
