import fc from "fast-check";
import { formatPrice, formatQuotePrice } from "../formatPrice";

const USD = { currency: "USD", locale: "en-US" };

it.each([
  [1930, USD, "$1,930.00"],
  [1_234_567.89, USD, "$1,234,567.89"],
  [0.00001462, USD, "$0.00001462"],
  [0.00000012, USD, "$0.00000012"],
  [3.3705, { currency: "GBP", locale: "en-GB" }, "£3.3705"],
  [2850, { currency: "JPY", locale: "en-US" }, "¥2,850"],
  [1234.5, { currency: "EUR", locale: "de-DE" }, "1.234,50\u00a0€"],
  [2.1, { ...USD, precision: 4 }, "$2.1000"],
  [0.012345, { ...USD, precision: 2 }, "$0.01235"],
])("formats %p with %j as %s", (price, options, expected) => {
  expect(formatPrice(price, options)).toBe(expected);
});

it("returns a dash for a value that is not a number", () => {
  expect(formatPrice(Number.NaN, USD)).toBe("—");
});

it("omits the currency sign of an index level", () => {
  const quote = { price: 5918.24, kind: "index", currency: "USD", precision: 2 };
  expect(formatQuotePrice(quote, "en-US")).toBe("5,918.24");
});

it("keeps four significant digits in plain notation at any magnitude", () => {
  fc.assert(
    fc.property(fc.double({ min: 1e-10, max: 1e9, noNaN: true }), (price) => {
      const text = formatPrice(price, USD);
      expect(text).toMatch(/^\$[\d,]+\.\d+$/);
      expect(Math.abs(Number(text.replace(/[$,]/g, "")) / price - 1)).toBeLessThan(0.000501);
    }),
    { seed: 1 },
  );
});
