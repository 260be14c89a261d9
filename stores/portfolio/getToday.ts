import { getLocalDate } from "@/core/time/localDay";
import type { Services } from "@/services/services";

/** Returns the user's calendar date as YYYY-MM-DD. */
export function getToday({ clock, device }: Services): string {
  const nowMs = clock.getNowMs();
  return getLocalDate(nowMs, device.getTzOffsetMin(nowMs));
}
