import Papa from "papaparse";
import { MAX_LOT_COUNT } from "../holding";
import { type Column, findColumnIndexes, normalizeHeader, REQUIRED_COLUMNS } from "./columns";
import { Rejection } from "./importIssue";

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const FILE_SIZE_MESSAGE = "The file is over 5 MB. Split it into smaller files.";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 20_000;

export interface TableRow {
  /** A quoted cell can span lines, so a row can end after the line on which it starts. */
  line: number;
  lastLine: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface Table {
  delimiter: string;
  headers: string[];
  /** The rows below the header that are not empty. */
  rows: TableRow[];
}

/** Papa Parse recognizes a quoted cell only if the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm");
  return text.replace(quotedCell, "$1$2");
}

/** Returns the rows that are not empty, and stops after `maxRowCount` of them. */
function readRows(text: string, delimiter: string, maxRowCount: number): TableRow[] {
  const rows: TableRow[] = [];
  let line = 1;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      const lastLine = line + data.join("").split("\n").length - 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({ line, lastLine, cells, hasQuoteError: errors.length > 0 });
      }
      line = lastLine + 1;
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** Returns the first row that names the most required columns, under any delimiter. */
function findHeader(text: string): { delimiter: string; rowIndex: number; missing: Column[] } {
  let best = { delimiter: ",", rowIndex: 0, missing: REQUIRED_COLUMNS };
  for (const delimiter of DELIMITERS) {
    const rows = readRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, 100);
    for (const [rowIndex, { cells }] of rows.entries()) {
      const keys = cells.map(normalizeHeader);
      const missing = REQUIRED_COLUMNS.filter((name) => findColumnIndexes(keys, name).length === 0);
      if (missing.length < best.missing.length) best = { delimiter, rowIndex, missing };
      if (missing.length === 0) return best;
    }
  }
  return best;
}

function describeMissingColumns(missing: Column[]): string {
  const problem =
    missing.length === REQUIRED_COLUMNS.length
      ? "No header row was found"
      : `The header has no ${missing.join(" or ")} column`;
  return `${problem}. Use a UTF-8 CSV file with the columns Symbol, Quantity and Cost (per unit).`;
}

export function readTable(fileText: string): Table | Rejection {
  if (fileText.length > MAX_FILE_BYTES) return new Rejection(FILE_SIZE_MESSAGE);
  const text = fileText.replace(/^\uFEFF/, "").replace(/\r+\n|\r/g, "\n");
  const { delimiter, rowIndex, missing } = findHeader(text);
  if (missing.length > 0) return new Rejection(describeMissingColumns(missing));

  const allRows = readRows(text, delimiter, rowIndex + 1 + MAX_LOT_COUNT + 1);
  const headers = allRows[rowIndex]?.cells ?? [];
  const rows = allRows.slice(rowIndex + 1);
  if (rows.length > MAX_LOT_COUNT) {
    return new Rejection("The file has over 20,000 rows, which is the most that Portfolio holds.");
  }
  if (rows.length === 0) return new Rejection("The file has no rows below its header.");
  const isRepeatedHeader = ({ cells }: TableRow): boolean =>
    cells.every((cell, index) => cell === headers[index]);
  return { delimiter, headers, rows: rows.filter((row) => !isRepeatedHeader(row)) };
}
