import type { Candle } from "@/core/prices/candle";
import { DAY_MS, HOUR_MS } from "@/core/time/clock";
import {
  createTradingSchedule,
  hasTradingSessions,
  INITIAL_SESSION_MS,
  type TradingSchedule,
} from "./createTradingSchedule";
import type { Instrument } from "./instruments";
import { getNoise, getRandomFraction, hashText } from "./noise";

const CALM_MOVEMENT_FACTOR = 0.1;
const DAILY_TURNOVER = 2e9;
const SAMPLE_FRACTIONS = [0.25, 0.5, 0.75];
const WICK_SCALE = 0.5;
/** The duration of the trend in a market that never closes. Others trend during one session. */
const CONTINUOUS_TREND_MS = 16 * HOUR_MS;

export interface PricePathOptions {
  seed: number;
  isCalm: boolean;
  startedAt: number;
}

/** One instrument's price as a function of time, in major units. */
export interface PricePath {
  schedule: TradingSchedule;
  getPrice(timeMs: number): number;
  /** Returns the bar that starts at `time`, as it stands at `endMs`. */
  getCandle(time: number, endMs: number): Candle;
  movePrice(changePct: number, timeMs: number): void;
  pinPrice(price: number, timeMs: number): void;
}

/** From `changedAt` on, the price is `value` if pinned, and otherwise multiplied by it. */
interface Adjustment {
  changedAt: number;
  value: number;
  isPinned: boolean;
}

const NO_ADJUSTMENT: Adjustment = { changedAt: 0, value: 1, isPinned: false };

export function createPricePath(instrument: Instrument, options: PricePathOptions): PricePath {
  const { basePrice, precision, volatilityPct, trendPct, kind, tickerId } = instrument;
  const seed = hashText(tickerId, options.seed);
  const movementFactor = options.isCalm ? CALM_MOVEMENT_FACTOR : 1;
  const volatility = (volatilityPct / 100) * movementFactor;
  const trendMs = hasTradingSessions(instrument) ? INITIAL_SESSION_MS : CONTINUOUS_TREND_MS;
  const schedule = createTradingSchedule(instrument, options.startedAt);
  const adjustments: Adjustment[] = [];

  function getAdjustment(timeMs: number): Adjustment {
    return adjustments.findLast(({ changedAt }) => changedAt <= timeMs) ?? NO_ADJUSTMENT;
  }

  function roundPrice(price: number): number {
    return Math.round(price * 10 ** precision) / 10 ** precision;
  }

  /** The trend ends at `startedAt`, so the price stays near `basePrice` from then on. */
  function getTrend(timeMs: number): number {
    const remainingFraction = Math.min(Math.max((options.startedAt - timeMs) / trendMs, 0), 1);
    return (-trendPct / 100) * movementFactor * remainingFraction;
  }

  function getPrice(timeMs: number): number {
    const { value, isPinned } = getAdjustment(timeMs);
    if (isPinned) return value;
    const tradedAt = schedule.getLastTradeAt(timeMs);
    const logReturn = getTrend(tradedAt) + volatility * getNoise(seed, tradedAt);
    return roundPrice(basePrice * value * Math.exp(logReturn));
  }

  /** Returns a short-lived excursion, of the size of a bar's typical move, that samples miss. */
  function getWickLength(time: number, endMs: number, wickSeed: number): number {
    if (getAdjustment(time).isPinned) return 0;
    const typicalMove = getPrice(time) * volatility * Math.sqrt((endMs - time) / DAY_MS);
    return WICK_SCALE * typicalMove * getRandomFraction(wickSeed, time / 1000) ** 2;
  }

  /** Volume varies at random and rises with the bar's range. */
  function getVolume(time: number, durationMs: number, relativeRange: number): number {
    if (kind === "currency") return 0;
    const dayFraction = durationMs / DAY_MS;
    const typicalRange = volatility * Math.sqrt(dayFraction) || 1;
    const randomFactor = 0.4 + 1.6 * getRandomFraction(seed, time / 1000) ** 3;
    const activity = (0.3 + relativeRange / typicalRange) * randomFactor;
    const volume = (DAILY_TURNOVER / basePrice) * dayFraction * activity;
    return Number(volume.toFixed(kind === "crypto" ? 4 : 0));
  }

  return {
    schedule,
    getPrice,

    getCandle(time, endMs) {
      const open = getPrice(time);
      const close = getPrice(endMs);
      const samples = SAMPLE_FRACTIONS.map((part) => getPrice(time + (endMs - time) * part));
      const sampledHigh = Math.max(open, close, ...samples);
      const sampledLow = Math.min(open, close, ...samples);
      const high = sampledHigh + roundPrice(getWickLength(time, endMs, seed + 1));
      const low = sampledLow - roundPrice(getWickLength(time, endMs, seed + 2));
      const volume = getVolume(time, endMs - time, (high - low) / basePrice);
      return { time, open, high, low, close, volume };
    },

    movePrice(changePct, timeMs) {
      const { value, isPinned } = getAdjustment(timeMs);
      adjustments.push({ changedAt: timeMs, value: value * (1 + changePct / 100), isPinned });
    },

    pinPrice(price, timeMs) {
      adjustments.push({ changedAt: timeMs, value: price, isPinned: true });
    },
  };
}
