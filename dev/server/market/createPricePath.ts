import type { Candle } from "@/core/prices/candle";
import { DAY_MS } from "@/core/time/clock";
import { createTradingSchedule, type TradingSchedule } from "./createTradingSchedule";
import type { Instrument } from "./instruments";
import { getNoise, getRandomFraction, hashText } from "./noise";

const CALM_VOLATILITY_FACTOR = 0.1;
const DAILY_TURNOVER = 2e9;
const WICK_SAMPLE_FRACTIONS = [0.15, 0.3, 0.5, 0.7, 0.85];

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
  const { basePrice, precision, volatilityPct, kind, tickerId } = instrument;
  const seed = hashText(tickerId, options.seed);
  const volatility = (volatilityPct / 100) * (options.isCalm ? CALM_VOLATILITY_FACTOR : 1);
  const schedule = createTradingSchedule(instrument, options.startedAt);
  const adjustments: Adjustment[] = [];

  function getAdjustment(timeMs: number): Adjustment {
    return adjustments.findLast(({ changedAt }) => changedAt <= timeMs) ?? NO_ADJUSTMENT;
  }

  function getPrice(timeMs: number): number {
    const { value, isPinned } = getAdjustment(timeMs);
    if (isPinned) return value;
    const noise = getNoise(seed, schedule.getLastTradeAt(timeMs));
    const price = basePrice * value * Math.exp(volatility * noise);
    return Math.round(price * 10 ** precision) / 10 ** precision;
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
      const samples = WICK_SAMPLE_FRACTIONS.map((part) => getPrice(time + (endMs - time) * part));
      const high = Math.max(open, close, ...samples);
      const low = Math.min(open, close, ...samples);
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
