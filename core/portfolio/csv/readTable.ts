import Papa from "papaparse";
import { MAX_LOT_COUNT } from "../holding";
import { findMissingColumns, REQUIRED_COLUMN_NAMES } from "./columns";
import { type ImportError, Rejection } from "./importIssue";

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const FILE_SIZE_MESSAGE = "The file is over 5 MB. Split it into smaller files.";
export const ENCODING_MESSAGE = "A character is unreadable. Save the file as CSV UTF-8";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_ROW_COUNT = 100;
const QUOTED_TEXT_SOURCE = '"[^"]*(?:""[^"]*)*"';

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
  /** The rows that are left out because they have a header of their own. */
  errors: ImportError[];
}

/** Papa Parse recognizes a quoted cell only if the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *(${QUOTED_TEXT_SOURCE})`, "gm"), "$1$2");
}

/** Counts the rows that are not empty without splitting them, which is far faster than parsing. */
function exceedsRowCount(text: string, delimiter: string, maxRowCount: number): boolean {
  const quotedCell = `(?:^|[${delimiter}]) *${QUOTED_TEXT_SOURCE}`;
  const rowPattern = new RegExp(`(?:${quotedCell}|[^\n${delimiter}]+|[${delimiter}])+`, "gm");
  const contentPattern = new RegExp(`[^\\s"${delimiter}]`);
  let rowCount = 0;
  for (const [row] of text.matchAll(rowPattern)) {
    if (contentPattern.test(row) && ++rowCount > maxRowCount) return true;
  }
  return false;
}

/** Returns the rows that are not empty. */
function readRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let line = 1;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      const content = data.join("");
      const lastLine = line + content.split("\n").length - 1;
      if (content.trim()) {
        const cells = data.map((cell) => cell.trim());
        rows.push({ line, lastLine, cells, hasQuoteError: errors.length > 0 });
      }
      line = lastLine + 1;
    },
  });
  return rows;
}

/** Returns the first row that names the most required columns, under any delimiter. */
function findHeader(text: string): { delimiter: string; rowIndex: number; missing: string[] } {
  let best = { delimiter: ",", rowIndex: 0, missing: REQUIRED_COLUMN_NAMES };
  for (const delimiter of DELIMITERS) {
    const rows = readRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    for (const [rowIndex, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
      const missing = findMissingColumns(cells);
      if (missing.length < best.missing.length) best = { delimiter, rowIndex, missing };
      if (missing.length === 0) return best;
    }
  }
  return best;
}

function describeMissingColumns(missing: string[]): string {
  const problem =
    missing.length === REQUIRED_COLUMN_NAMES.length
      ? "No header row was found"
      : `The header has no ${missing.join(" or ")} column`;
  return `${problem}. Use a UTF-8 CSV file with the columns Symbol, Quantity and Cost (per unit).`;
}

function isHeaderRow({ cells }: TableRow): boolean {
  return !/\d/.test(cells.join("")) && findMissingColumns(cells).length <= 1;
}

/** Ends `rows` at another header, below which the same positions hold other values. */
function cutAtNextHeader(rows: TableRow[]): Pick<Table, "rows" | "errors"> {
  const header = rows.find(isHeaderRow);
  if (!header) return { rows, errors: [] };
  const message = `A table with other columns starts here, so the lines up to ${rows.at(-1)?.lastLine} were not read. Import it as a file of its own`;
  return { rows: rows.slice(0, rows.indexOf(header)), errors: [{ line: header.line, message }] };
}

export function readTable(fileText: string): Table | Rejection {
  if (fileText.length > MAX_FILE_BYTES) return new Rejection(FILE_SIZE_MESSAGE);
  const text = fileText.replace(/^\uFEFF/, "").replace(/\r\r\n|\r\n?/g, "\n");
  const { delimiter, rowIndex, missing } = findHeader(text);
  if (missing.length > 0) return new Rejection(describeMissingColumns(missing));
  if (exceedsRowCount(text, delimiter, rowIndex + 1 + MAX_LOT_COUNT)) {
    return new Rejection("The file has over 20,000 rows, which is the most that Portfolio holds.");
  }

  const allRows = readRows(text, delimiter);
  const headers = allRows[rowIndex]?.cells ?? [];
  if (headers.some((header) => header.includes("\0"))) return new Rejection(`${ENCODING_MESSAGE}.`);
  const isRepeatedHeader = ({ cells }: TableRow): boolean =>
    cells.every((cell, index) => cell === headers[index]);
  const rows = allRows.slice(rowIndex + 1).filter((row) => !isRepeatedHeader(row));
  if (rows.length === 0) return new Rejection("The file has no rows below its header.");
  return { delimiter, headers, ...cutAtNextHeader(rows) };
}
