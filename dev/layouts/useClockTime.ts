import { useEffect, useState } from "react";
import type { Clock } from "@/core/time/clock";

const TICK_MS = 500;

/** Returns the clock's time and re-renders as it passes, as iOS does for timer views. */
export function useClockTime(clock: Clock): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.getNowMs();
}
