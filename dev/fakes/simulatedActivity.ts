import { z } from "zod";
import { ACTIVITY_NAME, type ActivityProps } from "@/core/island/activityProps";
import { HOUR_MS, SECOND_MS } from "@/core/time/clock";
import type { ActivityContent } from "@/services/liveActivityService";

const MAX_ACTIVE_MS = 8 * HOUR_MS;
const MAX_LINGER_MS = 4 * HOUR_MS;
const MIN_STALE_DELAY_MS = 120 * SECOND_MS;
const ALERT_EXPANSION_MS = 6 * SECOND_MS;

/** A Live Activity as iOS keeps it. Its state follows from the clock, without timers. */
export interface SimulatedActivity {
  id: string;
  token: string;
  props: ActivityProps;
  /** The timestamp of the displayed content. Older content is ignored. */
  contentAt: number;
  staleAt: number;
  expandedUntil: number;
  /** When it leaves the island. */
  endsAt: number;
  /** When it leaves the Lock Screen. */
  dismissesAt: number;
}

const pushSchema = z.object({
  event: z.enum(["update", "end"]),
  timestamp: z.number(),
  "content-state": z.object({ name: z.literal(ACTIVITY_NAME), props: z.string() }).optional(),
  "stale-date": z.number().optional(),
  "dismissal-date": z.number().optional(),
  alert: z.unknown().optional(),
});

function getContentFields(
  { props, createdAt, staleAt }: ActivityContent,
  nowMs: number,
): Pick<SimulatedActivity, "props" | "contentAt" | "staleAt"> {
  return { props, contentAt: createdAt, staleAt: Math.max(staleAt, nowMs + MIN_STALE_DELAY_MS) };
}

export function createActivity(
  identifiers: Pick<SimulatedActivity, "id" | "token">,
  content: ActivityContent,
  nowMs: number,
): SimulatedActivity {
  const endsAt = nowMs + MAX_ACTIVE_MS;
  return {
    ...identifiers,
    ...getContentFields(content, nowMs),
    expandedUntil: 0,
    endsAt,
    dismissesAt: endsAt + MAX_LINGER_MS,
  };
}

export function applyContent(
  activity: SimulatedActivity,
  content: ActivityContent,
  nowMs: number,
): SimulatedActivity {
  if (nowMs >= activity.endsAt || content.createdAt < activity.contentAt) return activity;
  return { ...activity, ...getContentFields(content, nowMs) };
}

/** Applies the `aps` object of a push. Like iOS, it silently drops one that it cannot decode. */
export function applyPush(
  activity: SimulatedActivity,
  aps: unknown,
  nowMs: number,
): SimulatedActivity {
  const push = pushSchema.safeParse(aps).data;
  if (!push || nowMs >= activity.endsAt) return activity;
  if (push.event === "end") {
    const requestedAt = (push["dismissal-date"] ?? Number.POSITIVE_INFINITY) * SECOND_MS;
    return {
      ...activity,
      endsAt: nowMs,
      dismissesAt: Math.min(requestedAt, nowMs + MAX_LINGER_MS),
    };
  }
  if (!push["content-state"]) return activity;
  const content = {
    props: JSON.parse(push["content-state"].props),
    createdAt: push.timestamp * SECOND_MS,
    staleAt: push["stale-date"] ? push["stale-date"] * SECOND_MS : activity.dismissesAt,
  };
  const updated = applyContent(activity, content, nowMs);
  if (updated === activity || !push.alert) return updated;
  return { ...updated, expandedUntil: nowMs + ALERT_EXPANSION_MS };
}
