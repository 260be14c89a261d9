import { inArray, lte, min } from "drizzle-orm";
import { SECOND_MS } from "@/core/time/clock";
import type { ApnsClient } from "@/relay/apns/createApnsClient";
import type { ApnsEnvironment } from "@/relay/config";
import { modifyRegistrations } from "@/relay/database/modifyRegistrations";
import { registrations } from "@/relay/database/schema";
import {
  applyNotificationOutcomes,
  type NotificationResult,
} from "@/relay/notifications/applyNotificationOutcomes";
import { buildNotificationPayload } from "@/relay/notifications/buildNotificationPayload";
import {
  buildOutboxColumns,
  OUTBOX_COLUMNS,
  type PendingNotification,
} from "@/relay/notifications/outbox";
import type { RelayContext } from "@/relay/runtime/relayContext";
import { type Loop, startLoop } from "@/relay/runtime/startLoop";

const INTERVAL_MS = 400;
const BATCH_SIZE = 200;
const MAX_QUEUE_TIME_MS = 5 * SECOND_MS;
/** Exceeds the queue time plus the APNs timeout, so that no other process sends meanwhile. */
const LEASE_MS = 15 * SECOND_MS;

interface Claim {
  deviceId: string;
  environment: ApnsEnvironment;
  token: string;
  notifications: PendingNotification[];
}

/** Sends the outboxes. A notification stays in its row until APNs has answered. */
export function startNotificationSender(
  { clock, database, logger, counters }: RelayContext,
  apns: ApnsClient,
): Loop {
  // These survive a database outage, after which delivered notifications must not be sent again.
  const resultsByDeviceId = new Map<string, NotificationResult[]>();
  // An empty name keeps the statement unnamed, which connection poolers require.
  const earliestDueQuery = database.queries
    .select({ dueAt: min(registrations.nextNotificationAt) })
    .from(registrations)
    .prepare("");

  /** Usually nothing is due, and this takes one statement where a claim takes three. */
  async function isNotificationDue(nowMs: number): Promise<boolean> {
    const [earliest] = await earliestDueQuery.execute();
    return (earliest?.dueAt ?? Number.POSITIVE_INFINITY) <= nowMs;
  }

  async function claimNotifications(nowMs: number): Promise<Claim[]> {
    const claims: Claim[] = [];
    await modifyRegistrations(database, {
      read: ["apnsEnvironment", "pushToken", "outbox"],
      write: OUTBOX_COLUMNS,
      where: lte(registrations.nextNotificationAt, nowMs),
      claimOrder: registrations.nextNotificationAt,
      limit: BATCH_SIZE,
      modify({ deviceId, apnsEnvironment: environment, pushToken: token, outbox }) {
        if (!token) return buildOutboxColumns([]);
        const unexpired = outbox.filter(({ expiresAt }) => expiresAt > nowMs);
        const notifications = unexpired
          .filter(({ nextAttemptAt }) => nextAttemptAt <= nowMs)
          .map((notification) => ({
            ...notification,
            nextAttemptAt: nowMs + LEASE_MS,
            attemptCount: notification.attemptCount + 1,
          }));
        claims.push({ deviceId, environment, token, notifications });
        const waiting = unexpired.filter(({ nextAttemptAt }) => nextAttemptAt > nowMs);
        return buildOutboxColumns([...waiting, ...notifications]);
      },
    });
    return claims;
  }

  async function sendNotification(
    { environment, token }: Claim,
    { collapseId, content, expiresAt }: PendingNotification,
    nowMs: number,
  ): Promise<NotificationResult> {
    const outcome = await apns.sendPush({
      environment,
      token,
      pushType: "alert",
      priority: 10,
      expiresAt,
      sendDeadlineAt: nowMs + MAX_QUEUE_TIME_MS,
      collapseId,
      payload: buildNotificationPayload(content),
    });
    counters.increment(`notifications.${outcome.type}`);
    return { token, collapseId, outcome };
  }

  // The first notification probes the token, because APNs closes connections that send to bad ones.
  async function sendClaim(claim: Claim, nowMs: number): Promise<void> {
    const [first, ...others] = claim.notifications;
    if (!first) return;
    const probe = await sendNotification(claim, first, nowMs);
    const isTokenUsable = ["accepted", "rejected"].includes(probe.outcome.type);
    const results = others.map((other) =>
      isTokenUsable
        ? sendNotification(claim, other, nowMs)
        : { ...probe, collapseId: other.collapseId },
    );
    resultsByDeviceId.set(claim.deviceId, await Promise.all([probe, ...results]));
  }

  async function recordResults(): Promise<void> {
    if (resultsByDeviceId.size === 0) return;
    await modifyRegistrations(database, {
      read: ["pushToken", "lastContactAt", "outbox"],
      write: ["pushToken", ...OUTBOX_COLUMNS],
      where: inArray(registrations.deviceId, [...resultsByDeviceId.keys()]),
      limit: resultsByDeviceId.size,
      modify: (row) =>
        applyNotificationOutcomes(row, resultsByDeviceId.get(row.deviceId) ?? [], clock.getNowMs()),
    });
    resultsByDeviceId.clear();
  }

  async function runIteration(): Promise<boolean> {
    await recordResults();
    const nowMs = clock.getNowMs();
    if (!(await isNotificationDue(nowMs))) return false;
    const claims = await claimNotifications(nowMs);
    await Promise.all(claims.map((claim) => sendClaim(claim, nowMs)));
    await recordResults();
    return claims.length === BATCH_SIZE;
  }

  return startLoop({ name: "notifications", intervalMs: INTERVAL_MS, logger, runIteration });
}
