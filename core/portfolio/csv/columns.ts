/** The accepted header names of each column, most specific first. */
const NAMES_BY_COLUMN = {
  symbol: ["symbol", "ticker", "ticker symbol", "stock symbol", "coin", "asset", "stock"],
  quantity: ["quantity", "shares", "qty", "units", "number of shares", "no of shares"],
  cost: [
    "cost per unit",
    "cost per share",
    "cost basis per share",
    "unit cost",
    "cost price",
    "purchase price",
    "buy price",
    "price paid",
    "average cost",
    "average cost basis",
    "avg cost",
    "average price",
    "avg price",
    "cost",
    "price",
    "price per share",
    "price per unit",
    "unit price",
    "share price",
  ],
  date: ["purchase date", "trade date", "buy date", "date acquired", "bought on", "date"],
  note: ["note", "notes", "comment", "comments", "memo"],
  currency: ["currency", "ccy"],
  type: ["asset type", "asset class", "security type", "type", "kind"],
  action: ["action", "side", "transaction type", "type"],
};

export type Column = keyof typeof NAMES_BY_COLUMN;

export const COLUMNS = Object.keys(NAMES_BY_COLUMN) as Column[];
export const REQUIRED_COLUMNS: Column[] = ["symbol", "quantity", "cost"];

/** Beside another candidate, "cost" can be a total and "price" can be today's price. */
const VAGUE_COST_NAMES = NAMES_BY_COLUMN.cost.slice(NAMES_BY_COLUMN.cost.indexOf("cost"));

const UNIT_PATTERN = /[([]([^()[\]]*)[)\]]|\s(USD|EUR|GB[PpX]|[$€£])$/;

/** Returns the USD of "Cost (USD)", or an empty text. */
export function getHeaderUnit(header: string): string {
  const match = UNIT_PATTERN.exec(header);
  return (match?.[1] ?? match?.[2] ?? "").trim();
}

export function normalizeHeader(header: string): string {
  // "Cost (total)" must not become "cost".
  const name = /total/i.test(header) ? header : header.replace(UNIT_PATTERN, "");
  return name
    .toLowerCase()
    .replace("/", "per")
    .replace(/[^a-z%]/g, "");
}

const KEYS_BY_COLUMN = new Map(
  Object.entries(NAMES_BY_COLUMN).map(([column, names]) => [column, names.map(normalizeHeader)]),
);
const VAGUE_COST_KEYS = VAGUE_COST_NAMES.map(normalizeHeader);

/** Returns the indexes of the normalized headers that name `column`, best match first. */
export function findColumnIndexes(headerKeys: string[], column: Column): number[] {
  return (KEYS_BY_COLUMN.get(column) ?? []).flatMap((key) =>
    headerKeys.flatMap((headerKey, index) => (headerKey === key ? index : [])),
  );
}

/** Returns one index if a header clearly names the cost per unit, and otherwise every candidate. */
export function findCostIndexes(headerKeys: string[]): number[] {
  const indexes = findColumnIndexes(headerKeys, "cost");
  const specificIndexes = indexes.filter(
    (index) => !VAGUE_COST_KEYS.includes(headerKeys[index] ?? ""),
  );
  return specificIndexes.length > 0 ? specificIndexes : indexes;
}
