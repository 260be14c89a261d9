import Big from "big.js";
import type { Lot } from "./holding";
import { parseAmount } from "./lotForm";
import { type Split, splitLots } from "./splitLots";

/** A split as the user types it. An empty text stands for no value. */
export type SplitForm = Record<keyof Split, string>;

export const EMPTY_SPLIT_FORM: SplitForm = { newCount: "", oldCount: "1", effectiveDate: "" };

/** Returns the lots that the split changes, only if the form has no errors. */
export function parseSplitForm(
  form: SplitForm,
  lots: Lot[],
  locale: string,
): { changedLots?: Lot[]; errors: Partial<SplitForm> } {
  const newCount = parseAmount("quantity", form.newCount, locale);
  const oldCount = parseAmount("quantity", form.oldCount, locale);
  if (!newCount.decimal || !oldCount.decimal) {
    return { errors: { newCount: newCount.error, oldCount: oldCount.error } };
  }
  if (Big(newCount.decimal).eq(oldCount.decimal)) {
    return { errors: { newCount: "Enter two different numbers" } };
  }
  const changedLots = splitLots(lots, {
    newCount: newCount.decimal,
    oldCount: oldCount.decimal,
    effectiveDate: form.effectiveDate || undefined,
  });
  if (!changedLots) return { errors: { newCount: "This ratio is too large" } };
  if (changedLots.length === 0) {
    return { errors: { effectiveDate: "No lot was bought before this date" } };
  }
  return { changedLots, errors: {} };
}
