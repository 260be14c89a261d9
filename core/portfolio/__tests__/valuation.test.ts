import Big from "big.js";
import fc from "fast-check";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { buildQuote } from "@/dev/testing/buildQuote";
import { createFigureFormatter } from "../formatFigures";
import { aggregatePosition } from "../position";
import { getCachedValuation, valueLot, valuePosition } from "../valuation";
import { lotFields } from "./arbitraries";

const TODAY = "2027-01-13";
const formatter = createFigureFormatter({ locale: "en-US", currency: "USD" });
const buildPosition = (...lots) => aggregatePosition(buildHolding("mkt:AAPL", ...lots), TODAY);
const getFigures = (position, quoteFields) =>
  valuePosition(position, buildQuote("mkt:AAPL", quoteFields)).figures;

test.each([
  ["0.004", "0.00012345", "0.00412345"],
  ["0.1", "0.2", "0.3"],
])("shows lots of %s and %s as %s", (first, second, expected) => {
  const { quantity } = buildPosition([first, "1"], [second, "1"]);
  expect([quantity.toFixed(), formatter.formatQuantity(quantity)]).toEqual([expected, expected]);
});

test("weights the average cost by quantity", () => {
  expect(buildPosition(["3", "100"], ["1", "200"]).averageCost.toFixed()).toBe("125");
});

test("shows the P/L of 2 bought at 100 and priced at 110", () => {
  const figures = getFigures(buildPosition(["2", "100"]), { price: 110 });
  expect(formatter.formatProfit(figures)).toBe("+$20.00 (+10.00%)");
});

test("shows a dash as the percentage at zero cost", () => {
  const figures = getFigures(buildPosition(["2", "0"]), { price: 110 });
  expect(formatter.formatProfit(figures)).toBe("+$220.00 (—)");
});

test("measures today's P/L of a lot bought today from its cost", () => {
  const position = buildPosition(["1", "50", "2020-01-01"], ["1", "108", TODAY]);
  expect(getFigures(position, { price: 110, dayOpen: 100 }).todayProfit.toFixed()).toBe("12");
});

test("reuses a valuation when only the quote's time changes", () => {
  const position = buildPosition(["1", "1"]);
  const valuation = getCachedValuation(position, buildQuote("mkt:AAPL"));
  expect(getCachedValuation(position, buildQuote("mkt:AAPL", { updatedAt: 1 }))).toBe(valuation);
});

test("a position's P/L is exactly the sum of its lots' P/L", () => {
  const { ticker } = buildHolding("mkt:AAPL");
  const price = fc.double({ min: 1e-8, max: 1e7, noNaN: true });
  fc.assert(
    fc.property(fc.array(lotFields, { minLength: 1 }), price, (lots, quotedPrice) => {
      const { profit } = getFigures(aggregatePosition({ ticker, lots }), { price: quotedPrice });
      const sum = lots.reduce(
        (total, lot) => total.plus(valueLot(lot, quotedPrice).profit),
        Big(0),
      );
      expect(profit.toFixed()).toBe(sum.toFixed());
    }),
    { seed: 4 },
  );
});

test.each([
  ["a loss below half a cent", () => formatter.formatSignedMoney(Big("-0.004")), "$0.00"],
  ["half a cent", () => formatter.formatMoney(Big("1.005")), "$1.01"],
  ["a small unit cost", () => formatter.formatUnitCost("0.00001462"), "$0.00001462"],
  ["a tiny quantity", () => formatter.formatQuantity("0.000000000012"), "0.000000000012"],
])("formats %s", (_name, getText, expected) => {
  expect(getText()).toBe(expected);
});
