import type { Runtime } from "../runtime";
import type { LocalTime } from "./freeUsageStore";

export function getLocalTime({ services }: Runtime): LocalTime {
  const nowMs = services.clock.getNowMs();
  return { nowMs, tzOffsetMin: services.device.getTzOffsetMin(nowMs) };
}

/** Returns today's free island time in whole seconds, rounded up, or null on the Pro plan. */
export function getRemainingFreeSeconds(runtime: Runtime): number | null {
  const { entitlement, freeUsage } = runtime.stores;
  if (entitlement.getState().isPro) return null;
  return Math.ceil(freeUsage.getSecondsLeft(getLocalTime(runtime)));
}
