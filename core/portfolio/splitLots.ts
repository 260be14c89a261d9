import Big from "big.js";
import { getLotKey, type Lot, lotFieldsSchema, MAX_FRACTION_DIGITS } from "./holding";

/** `newCount` units replace every `oldCount` units. Both are positive decimal strings. */
export interface Split {
  newCount: string;
  oldCount: string;
  /** Lots bought on or after this date are already split. */
  effectiveDate?: string;
}

function scaleDecimal(value: string, numerator: string, denominator: string): string {
  return Big(value).times(numerator).div(denominator).round(MAX_FRACTION_DIGITS).toFixed();
}

/** Returns the lots that `split` changes, or null if a result is outside the stored range. */
export function splitLots(lots: Lot[], split: Split): Lot[] | null {
  const { newCount, oldCount, effectiveDate } = split;
  const changedLots = lots
    .filter(({ purchaseDate }) => !effectiveDate || !purchaseDate || purchaseDate < effectiveDate)
    .map((lot) => ({
      ...lot,
      quantity: scaleDecimal(lot.quantity, newCount, oldCount),
      costPerUnit: scaleDecimal(lot.costPerUnit, oldCount, newCount),
      keysBeforeSplits: [...(lot.keysBeforeSplits ?? []), getLotKey(lot)],
    }));
  return changedLots.every((lot) => lotFieldsSchema.safeParse(lot).success) ? changedLots : null;
}
