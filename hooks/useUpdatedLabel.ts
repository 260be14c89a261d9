import { formatRecentTime } from "@/core/format/formatTime";
import { MINUTE_MS } from "@/core/time/clock";
import { useNowMs } from "./useNowMs";
import { useServices } from "./useRuntime";

/** Returns "Updated hh:mm", with the date if `updatedAt` is not today. */
export function useUpdatedLabel(updatedAt: number): string {
  const { device } = useServices();
  const nowMs = useNowMs(MINUTE_MS);
  return `Updated ${formatRecentTime(updatedAt, nowMs, device.getTzOffsetMin(updatedAt))}`;
}
