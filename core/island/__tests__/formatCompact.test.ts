import fc from "fast-check";
import { formatCompactChange, formatCompactPrice, formatCompactSymbol } from "../formatCompact";

const formatUsPrice = (price, precision = 2) =>
  formatCompactPrice(price, { locale: "en-US", precision });

function parseCompactPrice(text) {
  const expanded = text
    .replaceAll(",", "")
    .replace(/0([₀-₉])/, (_, count) => "0".repeat(count.charCodeAt(0) - "₀".charCodeAt(0)));
  return Number.parseFloat(expanded) * ({ M: 1e6, B: 1e9 }[text.at(-1)] ?? 1);
}

describe("formatCompactPrice", () => {
  it.each([
    [231.46, 2, "231.46"],
    [3184.25, 2, "3,184"],
    [67412.8, 2, "67,413"],
    [999_999.7, 2, "1M"],
    [1_234_567.89, 2, "1.235M"],
    [1.08425, 5, "1.08425"],
    [0.12345678, 8, "0.1235"],
    [0.001462, 6, "0.001462"],
    [0.00001462, 8, "0.0₄1462"],
    [0.00000012, 8, "0.0₆12"],
    [-37.63, 2, "−37.63"],
  ])("formats %d at precision %d as %s", (price, precision, expected) => {
    expect(formatUsPrice(price, precision)).toBe(expected);
  });

  it("uses the locale's decimal separator before a zero count", () => {
    expect(formatCompactPrice(0.00001462, { locale: "de-DE", precision: 8 })).toBe("0,0₄1462");
  });

  it("keeps four significant digits in at most eight characters", () => {
    const exponent = fc.double({ min: -9, max: 10, noNaN: true });
    fc.assert(
      fc.property(exponent, fc.integer({ min: 0, max: 10 }), (exponent, precision) => {
        const price = 10 ** exponent;
        const text = formatUsPrice(price, precision);
        expect(text.length).toBeLessThanOrEqual(8);
        expect(Math.abs(parseCompactPrice(text) / price - 1)).toBeLessThan(0.001);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("formatCompactChange", () => {
  it.each([
    [2.414, "+2.41%"],
    [-24.14, "−24.1%"],
    [241.4, "+241%"],
    [-0.001, "0.00%"],
    [null, "—"],
  ])("formats %s as %s", (changePct, expected) => {
    expect(formatCompactChange(changePct, "en-US")).toBe(expected);
  });
});

describe("formatCompactSymbol", () => {
  it.each([
    ["VOD.L", "VOD.L"],
    ["005930.KS", "005930"],
    ["BAJAJ-AUTO.NS", "BAJAJ-…"],
  ])("formats %s as %s", (symbol, expected) => {
    expect(formatCompactSymbol(symbol)).toBe(expected);
  });
});
