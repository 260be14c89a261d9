import fc from "fast-check";
import { parseDecimal } from "../parseDecimal";

it.each([
  ["0,50", "de-DE", 0.5],
  ["1.234,56", "de-DE", 1234.56],
  ["1 234,5", "fr-FR", 1234.5],
  ["1’234.5", "de-CH", 1234.5],
  ["12,34,567.8", "en-IN", 1234567.8],
  [" .5 ", "en-US", 0.5],
  ["−2", "en-US", -2],
  ["١٢٫٥", "ar-EG", 12.5],
])("parses %p in %s as %p", (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

it("returns null when the input has two decimal separators", () => {
  expect(parseDecimal("1,2,3", "de-DE")).toBeNull();
});

it.each([
  ["1,5", "en-US"],
  ["0.500", "de-DE"],
])("returns null for %p, which is not a valid grouping in %s", (text, locale) => {
  expect(parseDecimal(text, locale)).toBeNull();
});

it.each(["", ".", "-", "abc", "1e3", "0x10", "Infinity"])("returns null for %p", (text) => {
  expect(parseDecimal(text, "en-US")).toBeNull();
});

it("reads back any number that the locale formatted", () => {
  const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "pt-BR", "sv-SE");
  fc.assert(
    fc.property(fc.integer(), locales, (thousandths, locale) => {
      const value = thousandths / 1000;
      expect(parseDecimal(value.toLocaleString(locale), locale)).toBe(value);
    }),
    { seed: 1 },
  );
});
