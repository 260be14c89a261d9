import fc from "fast-check";
import { formatPrice, getPriceNumberFormat } from "../../format/formatPrice";
import { buildChartNumberFormat, formatChartPrice, formatVolume } from "../chartText";
import { PROPERTY_OPTIONS } from "./chartTestSupport";

test("formatChartPrice agrees with formatPrice", () => {
  const arbitraryLocale = fc.constantFrom("en-US", "de-DE", "de-CH", "fr-FR", "en-IN");
  const arbitraryUnits = fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1 }));
  fc.assert(
    fc.property(arbitraryLocale, arbitraryUnits, fc.nat(8), (locale, units, precision) => {
      const price = units / 10 ** precision;
      const digits = getPriceNumberFormat(price, { locale, precision });
      const format = buildChartNumberFormat(
        locale,
        digits.minFractionDigits,
        digits.maxFractionDigits,
      );
      expect(formatChartPrice(price, format)).toBe(formatPrice(price, { locale, precision }));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0.00412, "0.00412"],
  [145.2, "145"],
  [12_345, "12.3K"],
  [999_900, "1.00M"],
  [4.2e15, "4,200T"],
])("formatVolume writes %d as %s", (volume, expected) => {
  expect(formatVolume(volume, buildChartNumberFormat("en-US", 2, 2))).toBe(expected);
});
