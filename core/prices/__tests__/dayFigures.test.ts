import fc from "fast-check";
import { condenseBars, getDayFigures } from "../dayFigures";
import { buildCandle } from "./priceTestSupport";

test("takes the range from the bars since midnight and the price", () => {
  const bars = [buildCandle(0, 1, 100), buildCandle(20, 104, 108)];
  expect(getDayFigures(bars, 102, 10)).toEqual({
    dayOpen: 100,
    changePct: 2,
    dayLow: 102,
    dayHigh: 108,
  });
});

test("condensed bars give the same figures as the bars themselves", () => {
  const price = fc.integer({ min: 1, max: 500 });
  const rows = fc.array(fc.tuple(price, price), { maxLength: 20 });
  fc.assert(
    fc.property(rows, fc.integer({ min: -2, max: 44 }), price, (prices, midnightMs, lastPrice) => {
      const bars = prices.map(([open, close], index) => buildCandle(index * 2, open, close));
      const lastBar = buildCandle(40, lastPrice);
      const getFigures = (earlierBars) =>
        getDayFigures([...earlierBars, lastBar], lastPrice, midnightMs);
      expect(getFigures(condenseBars(bars, midnightMs))).toEqual(getFigures(bars));
    }),
    { seed: 1 },
  );
});
