import type { Candle } from "../prices/candle";
import { MINUTE_MS } from "../time/clock";
import { DAY_RANK, getTimeRank } from "./timeRank";

/** A candle with everything that depends on the time zone, which the UI thread cannot look up. */
export interface ChartCandle extends Candle {
  /** `time` shifted by its own offset, so that its UTC fields are the local date and time. */
  localTime: number;
  /** The priority of its label on the time axis. */
  timeRank: number;
}

export type GetTzOffsetMin = (timeMs: number) => number;

/**
 * Returns the last `count` of `candles`, which are oldest first, as chart candles, newest first.
 * Every index in the chart's geometry counts from the newest candle.
 */
export function buildChartCandles(
  candles: Candle[],
  count: number,
  getTzOffsetMin: GetTzOffsetMin,
): ChartCandle[] {
  let previousLocalTime: number | null = null;
  const chartCandles = candles.slice(-count - 1).map(({ time, open, high, low, close, volume }) => {
    const localTime = time + getTzOffsetMin(time) * MINUTE_MS;
    const timeRank =
      previousLocalTime === null ? DAY_RANK : getTimeRank(localTime, previousLocalTime);
    previousLocalTime = localTime;
    return { time, open, high, low, close, volume, localTime, timeRank };
  });
  return chartCandles.reverse().slice(0, count);
}
