import Big from "big.js";
import { getDecimalSeparator } from "../format/decimalSeparator";
import { normalizeDecimal } from "../format/parseDecimal";
import { getFieldError, type LotFields } from "./holding";

/** The fields of a lot as the user types them. An empty text stands for no value. */
export type LotForm = Record<keyof LotFields, string>;

export const EMPTY_LOT_FORM: LotForm = {
  quantity: "",
  costPerUnit: "",
  purchaseDate: "",
  note: "",
};

/** Writes every digit of `decimal`, ungrouped, so that `parseAmount` returns it unchanged. */
export function formatAmountInput(decimal: string, locale: string): string {
  return decimal.replace(".", getDecimalSeparator(locale));
}

export function buildLotForm(lot: LotFields, locale: string): LotForm {
  return {
    quantity: formatAmountInput(lot.quantity, locale),
    costPerUnit: formatAmountInput(lot.costPerUnit, locale),
    purchaseDate: lot.purchaseDate ?? "",
    note: lot.note ?? "",
  };
}

export function parseAmount(
  field: "quantity" | "costPerUnit",
  text: string,
  locale: string,
): { decimal?: string; error?: string } {
  const normalized = normalizeDecimal(text, getDecimalSeparator(locale));
  if (normalized === null) {
    return { error: `Enter a number like ${formatAmountInput("12.5", locale)}` };
  }
  const decimal = Big(normalized).toFixed();
  const error = getFieldError(field, decimal);
  return error ? { error } : { decimal };
}

/** Returns `fields` only if the form has no errors. */
export function parseLotForm(
  form: LotForm,
  locale: string,
): { fields?: LotFields; errors: Partial<LotForm> } {
  const quantity = parseAmount("quantity", form.quantity, locale);
  const cost = parseAmount("costPerUnit", form.costPerUnit, locale);
  const note = form.note.trim();
  const noteError = getFieldError("note", note);
  if (!quantity.decimal || !cost.decimal || noteError) {
    return { errors: { quantity: quantity.error, costPerUnit: cost.error, note: noteError } };
  }
  const fields = {
    quantity: quantity.decimal,
    costPerUnit: cost.decimal,
    purchaseDate: form.purchaseDate || undefined,
    note: note || undefined,
  };
  return { fields, errors: {} };
}
