import fc from "fast-check";
import { buildLotForm, EMPTY_LOT_FORM, parseLotForm } from "../lotForm";
import { locale, lotFields } from "./arbitraries";

const parseForm = (fields, formLocale = "de-DE") =>
  parseLotForm({ ...EMPTY_LOT_FORM, quantity: "1", costPerUnit: "1", ...fields }, formLocale);

test.each([
  ["0,50", "0.5"],
  ["1.234,56", "1234.56"],
  ["0", "0"],
])("reads the de-DE cost %s as %s", (costPerUnit, expected) => {
  expect(parseForm({ costPerUnit }).fields.costPerUnit).toBe(expected);
});

test.each([
  ["costPerUnit", "1,2,3", "Enter a number like 12,5"],
  ["costPerUnit", "", "Enter a number like 12,5"],
  ["costPerUnit", "-1", "Cost can't be negative"],
  ["quantity", "0,00", "Quantity must be more than 0"],
  ["quantity", "1".repeat(16), "Quantity has too many digits"],
  ["note", "x".repeat(501), "Note is over 500 characters"],
])("returns an error and no fields for a bad %s (%#)", (field, text, message) => {
  expect(parseForm({ [field]: text })).toEqual({ errors: { [field]: message } });
});

test("opening and saving the edit form changes nothing", () => {
  fc.assert(
    fc.property(lotFields, locale, (lot, formLocale) => {
      expect(parseLotForm(buildLotForm(lot, formLocale), formLocale).fields).toEqual(lot);
    }),
    { seed: 3 },
  );
});
