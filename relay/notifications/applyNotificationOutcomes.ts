import { getBackoffMs } from "@/core/http/getBackoffMs";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import type { PushOutcome } from "@/relay/apns/push";
import type { RegistrationRow } from "@/relay/database/schema";
import { buildOutboxColumns, type OUTBOX_COLUMNS } from "@/relay/notifications/outbox";

const RETRY_BACKOFF = { initialMs: 2 * SECOND_MS, maxMs: MINUTE_MS };

export interface NotificationResult {
  token: string;
  collapseId: string;
  outcome: PushOutcome;
}

type OutboxRow = Pick<RegistrationRow, "pushToken" | "lastContactAt" | "outbox">;

function isTokenInvalid(row: OutboxRow, { token, outcome }: NotificationResult): boolean {
  if (token !== row.pushToken) return false;
  if (outcome.type === "unregistered") return row.lastContactAt <= outcome.invalidSince;
  return outcome.type === "badToken";
}

function isRetryable(row: OutboxRow, { token, outcome }: NotificationResult): boolean {
  if (outcome.type === "accepted" || outcome.type === "rejected") return false;
  return outcome.type === "unavailable" || outcome.type === "throttled" || token !== row.pushToken;
}

/** Removes the finished notifications of one device and schedules retries for the others. */
export function applyNotificationOutcomes(
  row: OutboxRow,
  results: NotificationResult[],
  nowMs: number,
): Pick<RegistrationRow, "pushToken" | (typeof OUTBOX_COLUMNS)[number]> {
  if (results.some((result) => isTokenInvalid(row, result))) {
    return { pushToken: null, ...buildOutboxColumns([]) };
  }
  const outbox = row.outbox.flatMap((notification) => {
    const result = results.find(({ collapseId }) => collapseId === notification.collapseId);
    if (!result) return [notification];
    if (!isRetryable(row, result)) return [];
    const delayMs = getBackoffMs(notification.attemptCount, RETRY_BACKOFF);
    return [{ ...notification, nextAttemptAt: nowMs + delayMs }];
  });
  return { pushToken: row.pushToken, ...buildOutboxColumns(outbox) };
}
