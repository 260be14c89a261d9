import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { SUGGESTED_TICKERS } from "@/constants/suggestedTickers";
import type { ActivityProps } from "@/core/island/activityProps";
import { SECOND_MS } from "@/core/time/clock";
import { buildLocalProps } from "@/stores/island/buildLocalContent";
import { useIslandTickerIds } from "./useIsland";
import { useQuoteSubscription } from "./useQuote";
import { useRuntime } from "./useRuntime";

const SUGGESTED_TICKER_IDS = SUGGESTED_TICKERS.map((ticker) => ticker.id);

/** Returns what the island would show now. Suggested tickers stand in while it has none. */
export function useIslandPreviewProps(): ActivityProps {
  const runtime = useRuntime();
  const islandTickerIds = useIslandTickerIds();
  const tickerIds = islandTickerIds.length > 0 ? islandTickerIds : SUGGESTED_TICKER_IDS;
  const { rotateSec } = useStore(runtime.stores.islandSettings);
  const [rotationIndex, setRotationIndex] = useState(0);
  // buildLocalProps reads this store.
  useStore(runtime.stores.quotes);
  useQuoteSubscription(tickerIds);

  useEffect(() => {
    const timer = setInterval(() => setRotationIndex((index) => index + 1), rotateSec * SECOND_MS);
    return () => clearInterval(timer);
  }, [rotateSec]);

  return buildLocalProps(runtime, tickerIds, rotationIndex);
}
