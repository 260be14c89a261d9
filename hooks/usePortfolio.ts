import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { type CurrencyGroup, groupByCurrency } from "@/core/portfolio/currencyGroup";
import { createFigureFormatter, type FigureFormatter } from "@/core/portfolio/formatFigures";
import type { Holding } from "@/core/portfolio/holding";
import { getCachedPosition } from "@/core/portfolio/position";
import { getCachedValuation, type Valuation } from "@/core/portfolio/valuation";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { getLocalDate } from "@/core/time/localDay";
import { useNowMs } from "./useNowMs";
import { useIsOnline } from "./useQuote";
import { useLocale, useServices, useStores } from "./useRuntime";

const PRICE_LOADING_TIMEOUT_MS = 8 * SECOND_MS;

export function useToday(): string {
  const nowMs = useNowMs(MINUTE_MS);
  return getLocalDate(nowMs, useServices().device.getTzOffsetMin(nowMs));
}

export function useHoldings(): Holding[] {
  return useStore(useStores().holdings, (state) => state.holdings);
}

export function useHolding(tickerId: string): Holding | undefined {
  return useStore(useStores().holdings, ({ holdings }) =>
    holdings.find(({ ticker }) => ticker.id === tickerId),
  );
}

/** Sums the lots when `holdings` changes. A quote replaces only the valuation of its ticker. */
function useValuations(holdings: Holding[]): Valuation[] {
  const today = useToday();
  const positions = useMemo(
    () => holdings.map((holding) => getCachedPosition(holding, today)),
    [holdings, today],
  );
  return useStore(
    useStores().quotes,
    useShallow(({ quotesById, isOnline }) =>
      positions.map((position) => {
        const quote = quotesById[position.ticker.id];
        return getCachedValuation(position, quote && !isOnline ? { ...quote, stale: true } : quote);
      }),
    ),
  );
}

export function useValuation(holding: Holding): Valuation {
  const [valuation] = useValuations(useMemo(() => [holding], [holding]));
  return valuation as Valuation;
}

export function useCurrencyGroups(holdings: Holding[]): CurrencyGroup[] {
  const valuations = useValuations(holdings);
  return useMemo(() => groupByCurrency(valuations), [valuations]);
}

/** Returns whether a missing or old price is still expected to arrive. */
export function useIsAwaitingPrices(tickerCount: number): boolean {
  const isOnline = useIsOnline();
  const isConnecting = useStore(useStores().quotes, (state) => state.isConnecting);
  const [timedOutCount, setTimedOutCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setTimedOutCount(tickerCount), PRICE_LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tickerCount]);
  return isOnline && (isConnecting || tickerCount > timedOutCount);
}

export function useIsBalanceHidden(): boolean {
  return useStore(useStores().portfolioPreferences, (state) => state.isBalanceHidden);
}

export function useFigureFormatter(currency: string | null): FigureFormatter {
  return createFigureFormatter({ locale: useLocale(), currency, isHidden: useIsBalanceHidden() });
}
