import fc from "fast-check";
import {
  getBufferCount,
  getCandleX,
  getIndexAtX,
  getVisibleRange,
  MIN_VISIBLE_COUNT,
  panViewport,
  revealCandle,
  zoomViewport,
} from "../viewport";
import { arbitraryNumber, PROPERTY_OPTIONS } from "./chartTestSupport";

const WIDTH = 300;
const VIEWPORT = { scrollOffset: 400, visibleCount: 50 };

const arbitraryViewport = fc.record({
  scrollOffset: arbitraryNumber(0, 1000),
  visibleCount: arbitraryNumber(MIN_VISIBLE_COUNT, 400),
});

test("a pan moves the candles as far as the finger", () => {
  const panned = panViewport(VIEWPORT, 60 / WIDTH, 1000);
  expect(getCandleX(420, panned, WIDTH) - getCandleX(420, VIEWPORT, WIDTH)).toBeCloseTo(60);
});

test.each([
  [-100, 0],
  [100, 950],
])("a pan by %i widths stops at offset %i", (widthRatio, expectedOffset) => {
  expect(panViewport(VIEWPORT, widthRatio, 1000).scrollOffset).toBe(expectedOffset);
});

test("a zoom keeps the candle under the fingers in place", () => {
  fc.assert(
    fc.property(fc.integer({ min: 400, max: 449 }), arbitraryNumber(0.2, 20), (index, scale) => {
      const x = getCandleX(index, VIEWPORT, WIDTH);
      const zoomed = zoomViewport(VIEWPORT, { scale, focalRatio: x / WIDTH }, 1000);
      expect(getCandleX(index, zoomed, WIDTH)).toBeCloseTo(x);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a zoom out ends at the whole series", () => {
  const zoomed = zoomViewport(VIEWPORT, { scale: 0.001, focalRatio: 0.5 }, 1000);
  expect(zoomed).toEqual({ scrollOffset: 0, visibleCount: 1000 });
});

test("the crosshair selects the nearest candle within the plot at any x", () => {
  fc.assert(
    fc.property(arbitraryViewport, arbitraryNumber(-100, 400), (viewport, x) => {
      const candleX = getCandleX(getIndexAtX(x, viewport, WIDTH), viewport, WIDTH);
      const distance = Math.abs(candleX - Math.min(Math.max(x, 0), WIDTH));
      expect(Math.abs(candleX - WIDTH / 2)).toBeLessThan(WIDTH / 2 + 1e-6);
      expect(distance).toBeLessThan(WIDTH / viewport.visibleCount + 1e-6);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [420, 400],
  [399, 399],
  [450, 401],
])("revealing candle %i scrolls to offset %i", (index, expectedOffset) => {
  expect(revealCandle(VIEWPORT, index).scrollOffset).toBe(expectedOffset);
});

test("the buffer reaches past the visible candles", () => {
  fc.assert(
    fc.property(arbitraryViewport, (viewport) => {
      expect(getBufferCount(viewport)).toBeGreaterThan(getVisibleRange(viewport, 5000).end);
    }),
    PROPERTY_OPTIONS,
  );
});
