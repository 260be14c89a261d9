import fc from "fast-check";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time/clock";
import { buildPriceLabels, buildTimeLabels, getMaxTimeLabelCount } from "../axisLabels";
import { buildChartCandles } from "../chartCandle";
import { buildChartNumberFormat, formatCandleTime } from "../chartText";
import { fitPriceRange, MAX_PRICE_TICKS } from "../priceScale";
import {
  arbitraryNumber,
  buildCandle,
  buildCandles,
  getNewYorkOffsetMin,
  LAYOUT,
  OPEN_MS,
  PROPERTY_OPTIONS,
} from "./chartTestSupport";

const convertCandles = (candles) => buildChartCandles(candles, candles.length, getNewYorkOffsetMin);

describe("price labels", () => {
  function getPriceTexts(low, high, digits) {
    const viewport = { scrollOffset: 0, visibleCount: 48 };
    const range = fitPriceRange([buildCandle(0, { low, high })], viewport, digits);
    const format = buildChartNumberFormat("en-US", digits, digits);
    return buildPriceLabels(range, format, LAYOUT).map(({ text }) => text);
  }

  test("omit the fraction of whole prices", () => {
    expect(getPriceTexts(66_150, 66_990, 2)).toEqual(["66,200", "66,400", "66,600", "66,800"]);
  });

  test("keep every digit of a flat tiny price", () => {
    expect(getPriceTexts(0.00001462, 0.00001462, 8)).toContain("0.00001462");
  });

  test("are distinct and fit their pool at any magnitude", () => {
    const arbitraryUnits = fc.integer({ min: 1000, max: 123_456_789 });
    fc.assert(
      fc.property(arbitraryUnits, fc.nat(50_000), fc.nat(10), (low, span, digits) => {
        const texts = getPriceTexts(low / 10 ** digits, (low + span) / 10 ** digits, digits);
        expect(new Set(texts).size).toBe(texts.length);
        expect(texts.length).toBeGreaterThanOrEqual(2);
        expect(texts.length).toBeLessThanOrEqual(MAX_PRICE_TICKS);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("time labels", () => {
  function getTimeTexts(candles) {
    const viewport = { scrollOffset: 0, visibleCount: candles.length };
    const labels = buildTimeLabels(convertCandles(candles), viewport, LAYOUT);
    return labels.map(({ text }) => text).reverse();
  }

  const buildSession = (day) => buildCandles(7, OPEN_MS + day * DAY_MS, HOUR_MS);

  test("keep local time on the night that daylight saving starts", () => {
    const candles = buildCandles(48, Date.UTC(2027, 2, 14, 5), 5 * MINUTE_MS);
    expect(getTimeTexts(candles)).toEqual(["Mar 14", "01:00", "03:00", "04:00"]);
  });

  test("repeat the hour in which daylight saving ends", () => {
    const candles = convertCandles(buildCandles(3, Date.UTC(2027, 10, 7, 5), HOUR_MS));
    expect(candles.map(({ localTime }) => formatCandleTime(localTime))).toEqual([
      "Sun, Nov 7, 02:00",
      "Sun, Nov 7, 01:00",
      "Sun, Nov 7, 01:00",
    ]);
  });

  test("name the day at the open of each session, across a weekend", () => {
    const texts = getTimeTexts([0, 1, 2, 5, 6].flatMap(buildSession));
    expect(texts).toEqual(["Jan 13", "Jan 14", "Jan 15", "Jan 18", "Jan 19"]);
  });

  test("divide a whole day of 1-minute candles evenly", () => {
    const candles = buildCandles(1440, Date.UTC(2027, 0, 14, 3, 13));
    expect(getTimeTexts(candles)).toEqual(["Jan 14", "06:00", "12:00", "18:00"]);
  });

  test("never overlap or exceed their pool", () => {
    const candles = convertCandles([...Array(60).keys()].flatMap(buildSession));
    const arbitraryViewport = fc.record({
      scrollOffset: arbitraryNumber(0, 200),
      visibleCount: arbitraryNumber(12, 400),
    });
    fc.assert(
      fc.property(arbitraryViewport, (viewport) => {
        const labels = buildTimeLabels(candles, viewport, LAYOUT);
        const gaps = labels.slice(1).map((label, index) => labels[index].position - label.position);
        expect(Math.min(...gaps)).toBeGreaterThan(LAYOUT.timeLabelWidth - 1e-6);
        expect(labels.length).toBeLessThanOrEqual(getMaxTimeLabelCount(LAYOUT));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
