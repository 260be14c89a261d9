import type { Candle } from "@/core/prices/candle";
import type { Clock } from "@/core/time/clock";
import { createPricePath, type PricePath } from "./createPricePath";
import { buildSyntheticInstruments, INSTRUMENTS, type Instrument } from "./instruments";

export interface MarketSimulationOptions {
  clock: Clock;
  seed?: number;
  /** Adds this many generated tickers, half of them coins and half stocks. */
  syntheticTickerCount?: number;
  /** Reduces all movement to a tenth, so that noise cannot trigger an alert. */
  isCalm?: boolean;
}

export interface CandleWindow {
  intervalMs: number;
  /** Both bounds are inclusive and apply to the start of a bar. */
  startMs: number;
  endMs: number;
}

/** All prices are in major units. Methods throw on a `tickerId` that is not in `instruments`. */
export interface MarketSimulation {
  instruments: Instrument[];
  findInstrument(tickerId: string): Instrument | undefined;
  /** `timeMs` defaults to now. */
  getPrice(tickerId: string, timeMs?: number): number;
  getLastTradeAt(tickerId: string): number;
  isMarketOpen(tickerId: string): boolean;
  /** Oldest first. The newest bar is partial. */
  getCandles(tickerId: string, window: CandleWindow): Candle[];
  /** Applies a lasting step from now on. */
  movePrice(tickerId: string, changePct: number): void;
  /** Holds the price at exactly `price` from now on. */
  setPrice(tickerId: string, price: number): void;
  setMarketOpen(tickerId: string, isOpen: boolean): void;
  /** Undoes all of the above and starts the sessions anew. Call it after setting the clock back. */
  reset(): void;
}

export function createMarketSimulation(options: MarketSimulationOptions): MarketSimulation {
  const { clock, seed = 1, syntheticTickerCount = 0, isCalm = false } = options;
  const instruments = [...INSTRUMENTS, ...buildSyntheticInstruments(syntheticTickerCount)];
  const instrumentById = new Map(
    instruments.map((instrument) => [instrument.tickerId, instrument]),
  );
  const paths = new Map<string, PricePath>();

  function reset(): void {
    const startedAt = clock.getNowMs();
    for (const instrument of instruments) {
      paths.set(instrument.tickerId, createPricePath(instrument, { seed, isCalm, startedAt }));
    }
  }

  function getPath(tickerId: string): PricePath {
    const path = paths.get(tickerId);
    if (!path) throw new Error(`the market simulation has no tickerId ${tickerId}`);
    return path;
  }

  function getCandles(tickerId: string, { intervalMs, startMs, endMs }: CandleWindow): Candle[] {
    const { schedule, getCandle } = getPath(tickerId);
    const nowMs = clock.getNowMs();
    const offsetMs = schedule.gridOffsetMs;
    const firstBarMs = Math.ceil((startMs - offsetMs) / intervalMs) * intervalMs + offsetMs;
    const candles: Candle[] = [];
    for (let time = firstBarMs; time <= Math.min(endMs, nowMs); time += intervalMs) {
      const barEndMs = Math.min(time + intervalMs, nowMs);
      const hasTrades = schedule.isOpen(time) || schedule.isOpen(Math.max(time, barEndMs - 1));
      if (hasTrades) candles.push(getCandle(time, barEndMs));
    }
    return candles;
  }

  reset();
  return {
    instruments,
    findInstrument: (tickerId) => instrumentById.get(tickerId),
    getPrice: (tickerId, timeMs = clock.getNowMs()) => getPath(tickerId).getPrice(timeMs),
    getLastTradeAt: (tickerId) => getPath(tickerId).schedule.getLastTradeAt(clock.getNowMs()),
    isMarketOpen: (tickerId) => getPath(tickerId).schedule.isOpen(clock.getNowMs()),
    getCandles,
    movePrice: (tickerId, changePct) => getPath(tickerId).movePrice(changePct, clock.getNowMs()),
    setPrice: (tickerId, price) => getPath(tickerId).pinPrice(price, clock.getNowMs()),
    setMarketOpen: (tickerId, isOpen) =>
      getPath(tickerId).schedule.setOpen(isOpen, clock.getNowMs()),
    reset,
  };
}
