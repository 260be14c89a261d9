import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { Candle } from "@/core/prices/candle";
import { type CandleEntry, getCandleEntry, type SeriesId } from "@/stores/chart/chartStore";
import { startCandleSync } from "@/stores/chart/startCandleSync";
import { useRuntime } from "./useRuntime";

interface LiveCandles {
  status: CandleEntry["status"];
  completedCandles: Candle[] | undefined;
  lastCandle: Candle | undefined;
  retryLoad: () => void;
}

/** Loads the candles, or takes them from the cache, and follows the live price. */
export function useCandles({ tickerId, interval }: SeriesId): LiveCandles {
  const runtime = useRuntime();
  const [retryCount, setRetryCount] = useState(0);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a retry restarts the sync.
  useEffect(() => {
    const subscription = startCandleSync(runtime, { tickerId, interval });
    return () => subscription.unsubscribe();
  }, [runtime, tickerId, interval, retryCount]);

  const candles = useStore(
    runtime.stores.chart,
    useShallow((state) => {
      const { status, series } = getCandleEntry(state, { tickerId, interval });
      return { status, completedCandles: series?.completedCandles, lastCandle: series?.lastCandle };
    }),
  );
  return { ...candles, retryLoad: () => setRetryCount((count) => count + 1) };
}
