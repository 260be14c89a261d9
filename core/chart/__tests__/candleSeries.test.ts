import { DAY_MS, MINUTE_MS } from "../../time/clock";
import { getMissingSpanMs, mergeLoadedCandles } from "../candleSeries";
import { buildCandle, buildCandles, buildSeries, OPEN_MS } from "./chartTestSupport";

const getTime = (minute) => OPEN_MS + minute * MINUTE_MS;
const getContext = (minute) => ({ interval: "1m", nowMs: getTime(minute) });
const SERIES = buildSeries(buildCandles(3), getTime(2));

function getMinutes({ completedCandles, lastCandle }) {
  return [...completedCandles, lastCandle].map(({ time }) => (time - OPEN_MS) / MINUTE_MS);
}

describe("mergeLoadedCandles", () => {
  test("returns null for an empty first response", () => {
    expect(mergeLoadedCandles(null, [], getContext(0))).toBeNull();
  });

  test("extends the series with an overlapping response", () => {
    const merged = mergeLoadedCandles(SERIES, buildCandles(3, getTime(2)), getContext(4));
    expect(getMinutes(merged)).toEqual([0, 1, 2, 3, 4]);
  });

  test("replaces the series when candles may lie between it and the response", () => {
    const merged = mergeLoadedCandles(SERIES, buildCandles(2, getTime(9)), getContext(10));
    expect(getMinutes(merged)).toEqual([9, 10]);
  });

  test("drops candles that have left the interval's span", () => {
    const merged = mergeLoadedCandles(SERIES, buildCandles(1, getTime(2)), getContext(1440));
    expect(getMinutes(merged)).toEqual([1, 2]);
  });

  test("keeps a live candle that the source does not have yet", () => {
    const merged = mergeLoadedCandles(SERIES, buildCandles(2), getContext(2));
    expect(getMinutes(merged)).toEqual([0, 1, 2]);
  });

  test("drops future candles after the clock is set back", () => {
    expect(getMinutes(mergeLoadedCandles(SERIES, buildCandles(1), getContext(0)))).toEqual([0]);
  });

  test("keeps the live high of the last candle and takes the source's volume", () => {
    const lagging = buildCandle(getTime(2), { high: 101, volume: 55 });
    const { lastCandle } = mergeLoadedCandles(SERIES, [lagging], getContext(2));
    expect(lastCandle).toMatchObject({ high: 102, volume: 55 });
  });
});

describe("getMissingSpanMs", () => {
  test("reaches two periods before the last loaded candle", () => {
    expect(getMissingSpanMs(SERIES, getContext(12))).toBe(12 * MINUTE_MS);
  });

  test.each([
    ["no series", null, 0],
    ["a series from last week", SERIES, 7 * 1440],
    ["a series from the future", SERIES, -60],
  ])("returns the whole span for %s", (_, series, minute) => {
    expect(getMissingSpanMs(series, getContext(minute))).toBe(DAY_MS);
  });
});
