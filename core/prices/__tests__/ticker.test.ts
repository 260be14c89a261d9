import fc from "fast-check";
import { tickerSchema } from "../ticker";
import { getCurrencyUnit } from "../yahoo/minorUnits";

const currencySchema = tickerSchema.shape.currency;

test.each(["USD.", "GBp", ""])("rejects the currency %p", (currency) => {
  expect(currencySchema.safeParse(currency).success).toBe(false);
});

test("accepts the currency that the Yahoo adapter derives from any text", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z.]{0,4}$/), (quotedCurrency) => {
      expect(currencySchema.safeParse(getCurrencyUnit(quotedCurrency).currency).success).toBe(true);
    }),
    { seed: 1 },
  );
});
