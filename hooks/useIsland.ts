import { useRouter } from "expo-router";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { getIslandPhase, type IslandPhase } from "@/core/island/getIslandPhase";
import { SECOND_MS } from "@/core/time/clock";
import { getRemainingFreeSeconds } from "@/stores/island/freeTime";
import { type StartOutcome, startIsland } from "@/stores/island/startIsland";
import type { ToastMessage } from "@/stores/shell/toastStore";
import { getIslandTickerIds } from "@/stores/watchlist/watchlistStore";
import { LIMIT_PAYWALL_PATH } from "./useLimitPaywall";
import { useNowMs } from "./useNowMs";
import { useIsOnline } from "./useQuote";
import { useRuntime, useStores } from "./useRuntime";

const TOAST_BY_OUTCOME: Partial<Record<StartOutcome, ToastMessage>> = {
  // iOS hides an app's own Live Activity while that app is open.
  started: { text: "Go Home or lock your phone to see it", tone: "success" },
  noTickers: { text: "Put a ticker on the island first" },
  failed: { text: "iOS couldn't start the island. Try again.", tone: "error" },
};

export function useIslandTickerIds(): string[] {
  return useStore(
    useStores().watchlist,
    useShallow(({ items }) => getIslandTickerIds(items)),
  );
}

interface IslandSummary {
  phase: IslandPhase;
  /** Null on the Pro plan. */
  freeSecondsLeft: number | null;
}

/** Renders again every second, for the countdown. */
export function useIslandSummary(): IslandSummary {
  const runtime = useRuntime();
  const { stores } = runtime;
  const session = useStore(stores.islandSession);
  const status = useStore(stores.islandStatus);
  const isOnline = useIsOnline();
  // The free time is derived from these two stores and the clock.
  useStore(stores.entitlement);
  useStore(stores.freeUsage);
  useNowMs(SECOND_MS);
  const freeSecondsLeft = getRemainingFreeSeconds(runtime);
  const phase = getIslandPhase({ ...status, session, isOnline, freeSecondsLeft });
  return { phase, freeSecondsLeft };
}

/** Returns a function that starts the island, or tells the user what prevents it. */
export function useStartIsland(): () => void {
  const runtime = useRuntime();
  const router = useRouter();
  return () => {
    const outcome = startIsland(runtime);
    const message = TOAST_BY_OUTCOME[outcome];
    if (message) runtime.stores.toast.showToast(message);
    if (outcome === "limitReached") router.navigate(LIMIT_PAYWALL_PATH);
  };
}
