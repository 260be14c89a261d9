import { type Candle, type CandleInterval, INTERVAL_MS, SPAN_DAYS } from "../prices/candle";
import { DAY_MS } from "../time/clock";

/** A price changes only `lastCandle`, so its cost does not depend on the length of the series. */
export interface CandleSeries {
  /** Oldest first. */
  completedCandles: Candle[];
  lastCandle: Candle;
  /** When the source last returned candles. */
  loadedAt: number;
  /** The start of the last candle that the source returned. Later candles come from quotes. */
  lastLoadedTime: number;
  /** Up to this time the series has missed no prices. */
  confirmedAt: number;
}

export interface LoadContext {
  interval: CandleInterval;
  nowMs: number;
}

/** Returns how far back a request must reach to overlap the loaded candles of `series`. */
export function getMissingSpanMs(
  series: CandleSeries | null,
  { interval, nowMs }: LoadContext,
): number {
  const fullSpanMs = SPAN_DAYS[interval] * DAY_MS;
  if (!series || series.lastLoadedTime > nowMs) return fullSpanMs;
  return Math.min(fullSpanMs, nowMs - series.lastLoadedTime + 2 * INTERVAL_MS[interval]);
}

/** A source's newest candle can lag behind the quotes, so it keeps the extremes seen live. */
function keepLiveExtremes(loaded: Candle, live: Candle): Candle {
  if (loaded.time !== live.time) return loaded;
  return { ...loaded, high: Math.max(loaded.high, live.high), low: Math.min(loaded.low, live.low) };
}

/**
 * Replaces the period that `loadedCandles` cover. If they do not overlap the loaded part of
 * `series`, they replace all of it, because an unknown number of candles lies between the two.
 */
export function mergeLoadedCandles(
  series: CandleSeries | null,
  loadedCandles: Candle[],
  { interval, nowMs }: LoadContext,
): CandleSeries | null {
  const firstLoaded = loadedCandles[0];
  const lastLoaded = loadedCandles.at(-1);
  if (!firstLoaded || !lastLoaded) return series;

  let candles = loadedCandles;
  if (series && firstLoaded.time <= series.lastLoadedTime) {
    const startMs = nowMs - SPAN_DAYS[interval] * DAY_MS;
    const knownCandles = [...series.completedCandles, series.lastCandle];
    candles = [
      ...knownCandles.filter(({ time }) => time > startMs && time < firstLoaded.time),
      ...loadedCandles.map((candle) => keepLiveExtremes(candle, series.lastCandle)),
      ...knownCandles.filter(({ time }) => time > lastLoaded.time && time <= nowMs),
    ];
  }
  return {
    completedCandles: candles.slice(0, -1),
    lastCandle: candles.at(-1) ?? lastLoaded,
    loadedAt: nowMs,
    lastLoadedTime: lastLoaded.time,
    confirmedAt: nowMs,
  };
}
