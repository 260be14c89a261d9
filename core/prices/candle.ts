import { HOUR_MS, MINUTE_MS } from "../time/clock";

export const CANDLE_INTERVALS = ["1m", "5m", "15m", "1h"] as const;
export type CandleInterval = (typeof CANDLE_INTERVALS)[number];

export const INTERVAL_MS: Record<CandleInterval, number> = {
  "1m": MINUTE_MS,
  "5m": 5 * MINUTE_MS,
  "15m": 15 * MINUTE_MS,
  "1h": HOUR_MS,
};

export const SPAN_DAYS: Record<CandleInterval, number> = { "1m": 1, "5m": 5, "15m": 5, "1h": 30 };

export interface Candle {
  /** Start of the bar, in epoch milliseconds. */
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume?: number;
}
