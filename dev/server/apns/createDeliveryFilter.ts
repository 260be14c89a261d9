import { z } from "zod";
import { type Clock, HOUR_MS, SECOND_MS } from "@/core/time/clock";
import type { ReceivedPush } from "@/dev/protocol";

const MAX_TIMESTAMP_LEAD_MS = 8 * HOUR_MS;

const activityApsSchema = z.object({
  timestamp: z.int(),
  event: z.enum(["update", "end"]),
  "content-state": z.object({ name: z.string(), props: z.string() }),
  "stale-date": z.int().optional(),
  "dismissal-date": z.int().optional(),
});

/**
 * Returns a function that gives the reason why iOS would discard a push that APNs has accepted, or
 * undefined if it would be displayed.
 */
export function createDeliveryFilter(clock: Clock): (push: ReceivedPush) => string | undefined {
  const lastTimestampByToken = new Map<string, number>();

  return ({ token, pushType, payload }) => {
    if (!payload.aps) return "MissingAps";
    if (pushType === "alert") return undefined;
    const { data: aps } = activityApsSchema.safeParse(payload.aps);
    if (!aps) return "UndecodableActivityPayload";
    if (aps.event === "end") return undefined;
    if (aps.timestamp <= (lastTimestampByToken.get(token) ?? 0)) return "TimestampNotIncreasing";
    const leadMs = aps.timestamp * SECOND_MS - clock.getNowMs();
    if (leadMs > MAX_TIMESTAMP_LEAD_MS) return "TimestampInFuture";
    lastTimestampByToken.set(token, aps.timestamp);
    return undefined;
  };
}
