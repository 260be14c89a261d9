import Big from "big.js";
import fc from "fast-check";

const positiveDecimal = fc
  .tuple(fc.bigInt({ min: 1n, max: 10n ** 12n }), fc.integer({ min: 0, max: 12 }))
  .map(([digits, scale]) => Big(`${digits}e-${scale}`).toFixed());

const note = fc
  .string({ unit: fc.constantFrom(..."=+-@'\",;|\n é1a") })
  .map((text) => text.trim() || undefined);

const purchaseDate = fc
  .date({ min: new Date("1970-01-01"), max: new Date("2026-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

export const lotFields = fc.record({
  quantity: fc.oneof(positiveDecimal, fc.constant("1.234")),
  costPerUnit: fc.oneof(positiveDecimal, fc.constant("0")),
  purchaseDate: fc.option(purchaseDate, { nil: undefined }),
  note,
});

export const locale = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN");
