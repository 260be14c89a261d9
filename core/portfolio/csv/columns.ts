/** The accepted header names of each column, most specific first. */
const NAMES_BY_COLUMN = {
  symbol: [
    "symbol",
    "ticker",
    "ticker symbol",
    "stock symbol",
    "stock ticker",
    "coin",
    "asset",
    "stock",
    "instrument",
  ],
  quantity: [
    "quantity",
    "shares",
    "qty",
    "units",
    "number of shares",
    "no of shares",
    "# of shares",
    "shares owned",
    "quantity transacted",
  ],
  date: [
    "purchase date",
    "trade date",
    "buy date",
    "date acquired",
    "date bought",
    "date purchased",
    "date of purchase",
    "acquisition date",
    "transaction date",
    "activity date",
    "open date",
    "bought on",
    "acquired",
    "date",
    "date time",
    "timestamp",
    "time",
  ],
  note: ["note", "notes", "comment", "comments", "memo"],
  currency: ["price currency", "currency", "ccy"],
  type: ["asset type", "asset class", "security type", "type", "kind"],
  action: ["buy/sell", "action", "side", "transaction type", "transaction", "trans code"],
  saleDate: ["date sold", "sale date", "sell date"],

  // costColumn.ts selects the cost by the following.
  unitCost: [
    "cost per unit",
    "cost per share",
    "cost basis per share",
    "unit cost",
    "cost price",
    "purchase price",
    "buy price",
    "entry price",
    "price paid",
    "price at transaction",
    "average cost",
    "average cost basis",
    "average cost per share",
    "avg cost",
    "avg cost per share",
    "average price",
    "average buy price",
    "avg price",
  ],
  totalCost: ["total cost", "cost total", "cost basis total", "total cost basis", "book cost"],
  cost: ["cost"],
  costBasis: ["cost basis"],
  price: ["price", "price per share", "price per unit", "unit price", "share price"],
  currentPrice: ["current price", "price current", "last price", "market price"],
  marketValue: ["market value", "mkt val", "mkt val market value", "current value"],
  value: ["value", "total value"],
};

export type Column = keyof typeof NAMES_BY_COLUMN;
/** The indexes of the headers that name each column, best match first. */
export type ColumnIndexes = Record<Column, number[]>;

const COLUMNS_BY_REQUIREMENT: Record<string, Column[]> = {
  symbol: ["symbol"],
  quantity: ["quantity"],
  cost: ["unitCost", "totalCost", "cost", "costBasis", "price"],
};

export const REQUIRED_COLUMN_NAMES = Object.keys(COLUMNS_BY_REQUIREMENT);

const UNIT_PATTERN = /[([]([^()[\]]*)[)\]]|\s(?:in )?(USD|EUR|GB[PpX]|pence|[$€£])$/;

/** Returns the USD of "Cost (USD)", or an empty text. */
export function getHeaderUnit(header: string): string {
  const match = UNIT_PATTERN.exec(header);
  return (match?.[1] ?? match?.[2] ?? "").trim();
}

function normalizeHeader(header: string): string {
  // "Cost (total)" must not become "cost", nor "Price (current)" "price".
  const isQualifier = /total|current|last|market|today|now/i.test(getHeaderUnit(header));
  return (isQualifier ? header : header.replace(UNIT_PATTERN, ""))
    .toLowerCase()
    .replace(/\/(?= ?(share|unit))/, "per")
    .replace(/[^a-z%]/g, "");
}

const KEYS_BY_COLUMN = Object.entries(NAMES_BY_COLUMN).map(
  ([column, names]) => [column, names.map(normalizeHeader)] as const,
);

export function findColumnIndexes(headers: string[]): ColumnIndexes {
  const indexesByKey = new Map<string, number[]>();
  for (const [index, header] of headers.entries()) {
    const key = normalizeHeader(header);
    const indexes = indexesByKey.get(key) ?? [];
    indexes.push(index);
    indexesByKey.set(key, indexes);
  }
  const entries = KEYS_BY_COLUMN.map(([column, keys]) => [
    column,
    keys.flatMap((key) => indexesByKey.get(key) ?? []),
  ]);
  return Object.fromEntries(entries) as ColumnIndexes;
}

/** Returns the `REQUIRED_COLUMN_NAMES` for which `headers` has no column. */
export function findMissingColumns(headers: string[]): string[] {
  const indexes = findColumnIndexes(headers);
  return Object.entries(COLUMNS_BY_REQUIREMENT)
    .filter(([, columns]) => columns.every((column) => indexes[column].length === 0))
    .map(([name]) => name);
}
