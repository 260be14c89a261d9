import { useEffect, useReducer } from "react";
import type { Clock } from "@/core/time/clock";

const TICK_MS = 500;

/** Returns `getValue` of the clock's time, and re-renders when time changes that value. */
export function useClockValue<Value>(clock: Clock, getValue: (nowMs: number) => Value): Value {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = getValue(clock.getNowMs());
  useEffect(() => {
    const timer = setInterval(() => {
      if (getValue(clock.getNowMs()) !== value) forceRender();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [clock, getValue, value]);
  return value;
}

export function useClockTime(clock: Clock): number {
  return useClockValue(clock, (nowMs) => nowMs);
}
