import { ACTIVITY_NAME, type ActivityProps } from "@/core/island/buildActivityProps";
import { STALE_AFTER_MS } from "@/core/prices/quote";
import { HOUR_MS, SECOND_MS } from "@/core/time/clock";
import { convertToEpochSeconds, type Push } from "@/relay/apns/push";

const MAX_QUEUE_TIME_MS = 3 * SECOND_MS;
const END_EXPIRATION_MS = 4 * HOUR_MS;
// Only a push with an alert expands the island, and an alert without a sound plays the default.
const SILENT_SOUND = "silence.wav";

/** A push that still lacks its recipient. */
export type ActivityPush = Omit<Push, "environment" | "token">;

interface PushContent {
  props: ActivityProps;
  timestampSec: number;
  nowMs: number;
}

function buildContentState(props: ActivityProps): object {
  // expo-widgets decodes `props` as a JSON string.
  return { name: ACTIVITY_NAME, props: JSON.stringify(props) };
}

export function buildUpdatePush(
  { props, timestampSec, nowMs }: PushContent,
  priority: Push["priority"],
): ActivityPush {
  const { news } = props;
  const aps = {
    timestamp: timestampSec,
    event: "update",
    "stale-date": convertToEpochSeconds(nowMs + STALE_AFTER_MS),
    "content-state": buildContentState(props),
    alert: news && { title: news.source, body: news.title, sound: SILENT_SOUND },
  };
  return {
    pushType: "liveactivity",
    priority,
    // APNs stores one push per app for an offline phone, and a price must not displace an alert.
    expiresAt: 0,
    sendDeadlineAt: nowMs + MAX_QUEUE_TIME_MS,
    payload: { aps },
  };
}

export function buildEndPush({ props, timestampSec, nowMs }: PushContent): ActivityPush {
  const aps = {
    timestamp: timestampSec,
    event: "end",
    // A past date removes the last prices from the Lock Screen at once.
    "dismissal-date": convertToEpochSeconds(nowMs) - 1,
    "content-state": buildContentState(props),
  };
  return {
    pushType: "liveactivity",
    priority: 10,
    expiresAt: nowMs + END_EXPIRATION_MS,
    sendDeadlineAt: nowMs + MAX_QUEUE_TIME_MS,
    payload: { aps },
  };
}
