import Big from "big.js";
import { z } from "zod";
import { tickerSchema } from "../prices/ticker";

export const MAX_HOLDING_COUNT = 500;
export const MAX_LOT_COUNT = 20_000;
const MAX_NOTE_LENGTH = 500;
/** Ether's smallest unit. */
export const MAX_FRACTION_DIGITS = 18;
const MAX_INTEGER_DIGITS = 15;

const DECIMAL_PATTERN = new RegExp(
  `^\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${MAX_FRACTION_DIGITS}})?$`,
);

// The messages complete a sentence that starts with the field's name.
const decimalSchema = z
  .string()
  .regex(/^(?!-)/, "can't be negative")
  .regex(DECIMAL_PATTERN, "has too many digits");

/** Amounts are decimal strings, because a double cannot hold most decimal fractions. */
export const lotFieldsSchema = z.object({
  quantity: decimalSchema.regex(/[1-9]/, "must be more than 0"),
  /** In major units of the ticker's currency. */
  costPerUnit: decimalSchema,
  /** A calendar date as YYYY-MM-DD. It has no time zone, so it reads the same everywhere. */
  purchaseDate: z.iso.date().optional(),
  note: z.string().max(MAX_NOTE_LENGTH, `is over ${MAX_NOTE_LENGTH} characters`).optional(),
});

const lotSchema = lotFieldsSchema.extend({
  id: z.string(),
  /** The lot's key before each split, by which an import still recognizes it. */
  keysBeforeSplits: z.array(z.string()).optional(),
});

export const holdingSchema = z.object({ ticker: tickerSchema, lots: z.array(lotSchema).min(1) });

export type LotFields = z.infer<typeof lotFieldsSchema>;
/** One purchase. */
export type Lot = z.infer<typeof lotSchema>;
/** Every lot of one ticker. */
export type Holding = z.infer<typeof holdingSchema>;

const LABEL_BY_FIELD: Record<keyof LotFields, string> = {
  quantity: "Quantity",
  costPerUnit: "Cost",
  purchaseDate: "Date",
  note: "Note",
};

/** Returns the message for a `value` that `field` does not accept. */
export function getFieldError(field: keyof LotFields, value: string): string | undefined {
  const issue = lotFieldsSchema.shape[field].safeParse(value).error?.issues[0];
  return issue && `${LABEL_BY_FIELD[field]} ${issue.message}`;
}

/** Returns a text that is equal for lots with equal fields. */
export function getLotKey({ quantity, costPerUnit, purchaseDate, note }: LotFields): string {
  return [Big(quantity), Big(costPerUnit), purchaseDate, note].join("|");
}

export function countLots(holdings: { lots: unknown[] }[]): number {
  return holdings.reduce((lotCount, { lots }) => lotCount + lots.length, 0);
}

/** Returns the message for `holdings` that exceed a limit. */
export function getLimitError(holdings: Holding[]): string | undefined {
  if (holdings.length > MAX_HOLDING_COUNT) {
    return `Portfolio holds up to ${MAX_HOLDING_COUNT} tickers.`;
  }
  if (countLots(holdings) > MAX_LOT_COUNT) return "Portfolio holds up to 20,000 lots.";
  return undefined;
}

/** Appends the lots of each addition to the holding of its ticker, or starts a new holding. */
export function mergeHoldings(holdings: Holding[], additions: Holding[]): Holding[] {
  const holdingsById = new Map(holdings.map((holding) => [holding.ticker.id, holding]));
  for (const { ticker, lots } of additions) {
    const heldLots = holdingsById.get(ticker.id)?.lots ?? [];
    holdingsById.set(ticker.id, { ticker, lots: [...heldLots, ...lots] });
  }
  return [...holdingsById.values()];
}

export function replaceLotsById(lots: Lot[], replacements: Lot[]): Lot[] {
  const replacementsById = new Map(replacements.map((lot) => [lot.id, lot]));
  return lots.map((lot) => replacementsById.get(lot.id) ?? lot);
}

/** Returns the newest purchase first, and lots without a date last. */
export function sortLotsByDate(lots: Lot[]): Lot[] {
  return [...lots].sort(
    ({ purchaseDate: a = "" }, { purchaseDate: b = "" }) => Number(a < b) - Number(a > b),
  );
}
