import fc from "fast-check";
import { getDayOpen } from "../getDayOpen";
import { buildCandle } from "./priceTestSupport";

const MIDNIGHT_MS = 1000;

test("returns the open of the bar that starts at midnight", () => {
  expect(getDayOpen([buildCandle(900, 1, 2), buildCandle(1000, 3, 4)], MIDNIGHT_MS)).toBe(3);
});

test("returns the last close before midnight when no bar starts then", () => {
  const candles = [buildCandle(800, 1, 2), buildCandle(900, 3, 4), buildCandle(1100, 5, 6)];
  expect(getDayOpen(candles, MIDNIGHT_MS)).toBe(4);
});

test("returns the first open after midnight when there is no earlier bar", () => {
  expect(getDayOpen([buildCandle(1100, 5, 6), buildCandle(1200, 7, 8)], MIDNIGHT_MS)).toBe(5);
});

test("returns null without candles", () => {
  expect(getDayOpen([], MIDNIGHT_MS)).toBeNull();
});

test("returns null when the price at midnight is zero", () => {
  expect(getDayOpen([buildCandle(1000, 0, 4)], MIDNIGHT_MS)).toBeNull();
});

test("does not change when bars after midnight are appended", () => {
  const price = fc.integer({ min: 1, max: 500 });
  const bars = fc.array(fc.tuple(price, price), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(bars, fc.integer({ min: -20, max: 320 }), price, (rows, midnightMs, laterPrice) => {
      const candles = rows.map(([open, close], index) => buildCandle(index * 10, open, close));
      const dayOpen = getDayOpen(candles, midnightMs);
      expect(dayOpen).toBeGreaterThan(0);
      expect(getDayOpen([...candles, buildCandle(330, laterPrice)], midnightMs)).toBe(dayOpen);
    }),
    { seed: 1 },
  );
});
