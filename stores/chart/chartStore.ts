import { createStore, type StoreApi } from "zustand/vanilla";
import type { CandleSeries } from "@/core/chart/candleSeries";
import type { CandleInterval } from "@/core/prices/candle";

/** Every interval of five tickers. */
export const MAX_CACHED_SERIES = 20;

export interface CandleEntry {
  status: "loading" | "loaded" | "failed" | "notFound";
  /** Null until the source returns a candle. A failed request keeps the previous series. */
  series: CandleSeries | null;
}

export interface SeriesId {
  tickerId: string;
  interval: CandleInterval;
}

interface ChartState {
  /** The interval that was selected last, on any ticker. */
  interval: CandleInterval;
  /** Least recently updated first. */
  entriesByKey: ReadonlyMap<string, CandleEntry>;
}

export interface ChartStore extends StoreApi<ChartState> {
  selectInterval(interval: CandleInterval): void;
  updateEntry(seriesId: SeriesId, changes: Partial<CandleEntry>): void;
}

const INITIAL_ENTRY: CandleEntry = { status: "loading", series: null };

function getSeriesKey({ tickerId, interval }: SeriesId): string {
  return `${tickerId} ${interval}`;
}

export function getCandleEntry(state: ChartState, seriesId: SeriesId): CandleEntry {
  return state.entriesByKey.get(getSeriesKey(seriesId)) ?? INITIAL_ENTRY;
}

/** Caches candles in memory only. */
export function createChartStore(): ChartStore {
  const store = createStore<ChartState>(() => ({ interval: "5m", entriesByKey: new Map() }));
  return {
    ...store,

    selectInterval: (interval) => store.setState({ interval }),

    updateEntry(seriesId, changes) {
      const state = store.getState();
      const key = getSeriesKey(seriesId);
      const otherEntries = [...state.entriesByKey].filter(([otherKey]) => otherKey !== key);
      const entriesByKey = new Map(otherEntries.slice(1 - MAX_CACHED_SERIES));
      entriesByKey.set(key, { ...getCandleEntry(state, seriesId), ...changes });
      store.setState({ entriesByKey });
    },
  };
}
