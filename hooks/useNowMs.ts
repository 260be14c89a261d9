import { useCallback, useSyncExternalStore } from "react";
import { SECOND_MS } from "@/core/time/clock";
import { useServices } from "./useRuntime";

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns the current time rounded down to `resolutionMs`, and renders again when it changes. */
export function useNowMs(resolutionMs: number): number {
  const { clock } = useServices();
  const getSnapshot = useCallback(
    () => Math.floor(clock.getNowMs() / resolutionMs) * resolutionMs,
    [clock, resolutionMs],
  );
  return useSyncExternalStore(subscribeToSeconds, getSnapshot);
}
