import fc from "fast-check";
import { accumulateRanges, getDayFigures, selectMidnightBars } from "../dayFigures";
import { packCandles } from "../packedCandles";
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

test("the bars around midnight give the same figures as all bars", () => {
  const price = fc.integer({ min: 1, max: 500 });
  const rows = fc.array(fc.tuple(price, price), { maxLength: 20 });
  fc.assert(
    fc.property(rows, fc.integer({ min: -2, max: 44 }), price, (prices, midnightMs, lastPrice) => {
      const bars = prices.map(([open, close], index) => buildCandle(index * 2, open, close));
      const lastBar = buildCandle(40, lastPrice);
      const getFigures = (earlierBars) =>
        getDayFigures([...earlierBars, lastBar], lastPrice, midnightMs);
      const midnightBars = selectMidnightBars(packCandles(accumulateRanges(bars)), midnightMs);
      expect(getFigures(midnightBars)).toEqual(getFigures(bars));
    }),
    { seed: 1 },
  );
});

test("accumulating again after a new bar equals accumulating once", () => {
  const price = fc.integer({ min: 1, max: 500 });
  fc.assert(
    fc.property(fc.array(price), price, (prices, newPrice) => {
      const bars = prices.map((open, index) => buildCandle(index, open));
      const newBar = buildCandle(bars.length, newPrice);
      expect(accumulateRanges([...accumulateRanges(bars), newBar])).toEqual(
        accumulateRanges([...bars, newBar]),
      );
    }),
    { seed: 1 },
  );
});
