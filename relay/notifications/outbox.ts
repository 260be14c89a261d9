import { randomUUID } from "node:crypto";
import { MAX_ALERT_RULES } from "@/core/alerts/alertRule";
import type { NotificationData } from "@/core/alerts/notificationData";
import { HOUR_MS } from "@/core/time/clock";

const MAX_OUTBOX_SIZE = MAX_ALERT_RULES;
const TIME_TO_LIVE_MS = HOUR_MS;

export interface NotificationContent {
  title: string;
  body: string;
  /** iOS groups notifications by this. */
  threadId: string;
  interruptionLevel: "passive" | "active" | "time-sensitive";
  data: NotificationData;
}

/** A notification that APNs has not accepted yet. It is stored in the device's row. */
export interface PendingNotification {
  /** Every attempt uses it, so that iOS replaces a copy whose response was lost. */
  collapseId: string;
  content: NotificationContent;
  expiresAt: number;
  nextAttemptAt: number;
  attemptCount: number;
}

export const OUTBOX_COLUMNS = ["outbox", "nextNotificationAt"] as const;

interface OutboxColumns {
  outbox: PendingNotification[];
  nextNotificationAt: number | null;
}

/** Returns the values of `OUTBOX_COLUMNS`, which must be written together. */
export function buildOutboxColumns(outbox: PendingNotification[]): OutboxColumns {
  const attemptTimes = outbox.map(({ nextAttemptAt }) => nextAttemptAt);
  return { outbox, nextNotificationAt: outbox.length > 0 ? Math.min(...attemptTimes) : null };
}

/** Appends `contents` to `outbox`. A full outbox loses its oldest entries. */
export function enqueueNotifications(
  outbox: PendingNotification[],
  contents: NotificationContent[],
  nowMs: number,
): OutboxColumns {
  const notifications = contents.map((content) => ({
    collapseId: randomUUID(),
    content,
    expiresAt: nowMs + TIME_TO_LIVE_MS,
    nextAttemptAt: nowMs,
    attemptCount: 0,
  }));
  return buildOutboxColumns([...outbox, ...notifications].slice(-MAX_OUTBOX_SIZE));
}
