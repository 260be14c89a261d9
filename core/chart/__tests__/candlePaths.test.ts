import { buildCandlePaths } from "../candlePaths";
import { fitPriceRange } from "../priceScale";
import { buildCandle, buildCandles, LAYOUT } from "./chartTestSupport";

const VIEWPORT = { scrollOffset: 0, visibleCount: 48 };

function drawCandles(candles, viewport = VIEWPORT) {
  return buildCandlePaths(candles, viewport, fitPriceRange(candles, viewport, 2), LAYOUT);
}

function parseRectangles(path) {
  return [...path.matchAll(/M(-?\d+) (-?\d+)h(\d+)v(\d+)h-\d+z/g)].map((match) => {
    const [left, top, width, height] = match.slice(1).map(Number);
    return { left, top, width, height };
  });
}

test("draws a wick and a body for each visible candle only", () => {
  expect(parseRectangles(drawCandles(buildCandles(1440)).rising)).toHaveLength(2 * 48);
});

test("separates falling candles from rising ones", () => {
  const paths = drawCandles([buildCandle(0, { close: 99.5 })]);
  expect(paths).toMatchObject({ rising: "", risingVolume: "" });
  expect(parseRectangles(paths.falling + paths.fallingVolume)).toHaveLength(3);
});

test("stretches the visible prices over the price area", () => {
  const candles = [...buildCandles(48), buildCandle(0, { high: 900 })];
  const [wick] = parseRectangles(drawCandles(candles).rising);
  expect([wick.top, wick.top + wick.height]).toEqual([LAYOUT.priceTop * 3, LAYOUT.priceBottom * 3]);
});

test("draws a flat series as visible lines in the middle", () => {
  const flatCandle = buildCandle(0, { open: 100, high: 100, low: 100, close: 100 });
  const [, body] = parseRectangles(drawCandles([flatCandle]).rising);
  expect(body.height).toBe(3);
  expect(body.top / 3).toBeCloseTo((LAYOUT.priceTop + LAYOUT.priceBottom) / 2, 0);
});

test("draws no volume bars when there is no volume", () => {
  expect(drawCandles([buildCandle(0, { volume: undefined })]).risingVolume).toBe("");
});

describe("with more candles than points", () => {
  const viewport = { scrollOffset: 0, visibleCount: 14_400 };

  test("the number of bars is bounded by the width", () => {
    const { risingVolume } = drawCandles(buildCandles(14_400), viewport);
    expect(parseRectangles(risingVolume).length).toBeLessThan(LAYOUT.plotWidth);
  });

  test("a spike in one candle stays visible", () => {
    const candles = buildCandles(14_400).with(7001, buildCandle(0, { high: 200 }));
    const tops = parseRectangles(drawCandles(candles, viewport).rising).map(({ top }) => top);
    expect(Math.min(...tops)).toBe(LAYOUT.priceTop * 3);
  });

  test("a group opens with its oldest candle and closes with its newest", () => {
    const newestFirst = [buildCandle(1, { open: 99, close: 100 }), buildCandle(0, { open: 100.5 })];
    expect(drawCandles(newestFirst, viewport).rising).toBe("");
  });
});
