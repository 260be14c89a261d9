import { and, gt, isNull, lte, or, sql } from "drizzle-orm";
import { getPayloadBytes, truncateForPayload } from "@/core/island/truncateForPayload";
import { MINUTE_MS } from "@/core/time/clock";
import { modifyRegistrations, type PartialRow } from "@/relay/database/modifyRegistrations";
import { type RegistrationRow, registrations } from "@/relay/database/schema";
import {
  buildSessionColumns,
  expireSession,
  type Headline,
  SESSION_COLUMNS,
} from "@/relay/island/islandSession";
import {
  enqueueNotifications,
  type NotificationContent,
  OUTBOX_COLUMNS,
} from "@/relay/notifications/outbox";
import type { RelayContext } from "@/relay/runtime/relayContext";

const MIN_NEWS_INTERVAL_MS = 15 * MINUTE_MS;
const TAKEOVER_TIMEOUT_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 200;
// Together these keep a notification under 4 KB.
const MAX_TITLE_BYTES = 1000;
const MAX_LINK_BYTES = 2500;

const READ_COLUMNS = ["news", "islandView", "islandSession", "pushToken", "outbox"] as const;
const WRITE_COLUMNS = ["lastNewsAt", ...SESSION_COLUMNS, ...OUTBOX_COLUMNS] as const;

function buildNotification(
  { title, source, link }: Headline,
  isPassive: boolean,
): NotificationContent {
  return {
    title: source,
    body: title,
    threadId: "news",
    interruptionLevel: isPassive ? "passive" : "active",
    data: { type: "news", link },
  };
}

function deliverHeadline(
  row: PartialRow<(typeof READ_COLUMNS)[number]>,
  headline: Headline,
  nowMs: number,
): Pick<RegistrationRow, (typeof WRITE_COLUMNS)[number]> | undefined {
  const { news, islandView, islandSession, pushToken, outbox } = row;
  const session = islandSession && expireSession(islandSession, islandView.tzOffsetMin, nowMs);
  const hasTakeover = news.newsTakeover && session?.state === "running" && !!session.token;
  const hasNotification = news.newsNotify && pushToken !== null;
  if (!hasTakeover && !hasNotification) return undefined;

  const pendingNews = { ...headline, expiresAt: nowMs + TAKEOVER_TIMEOUT_MS };
  const newSession = hasTakeover ? { ...session, pendingNews, nextRotationAt: nowMs } : session;
  const contents = hasNotification ? [buildNotification(headline, hasTakeover)] : [];
  return {
    lastNewsAt: nowMs,
    ...buildSessionColumns(newSession, islandView),
    ...enqueueNotifications(outbox, contents, nowMs),
  };
}

/** PostgreSQL's jsonb rejects NUL and unpaired surrogates. */
function removeInvalidCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}]/gu, "");
}

/**
 * Schedules a takeover, a notification or both for every subscriber of `feedId`. An item stays
 * breaking no longer than the interval between two deliveries, so another relay process that
 * publishes the same item repeats nothing.
 */
export async function publishHeadline(
  { clock, database }: RelayContext,
  feedId: string,
  { title, source, link }: Headline,
): Promise<void> {
  if (getPayloadBytes(link) > MAX_LINK_BYTES) return;
  const headline = {
    title: truncateForPayload(removeInvalidCharacters(title), MAX_TITLE_BYTES),
    source,
    link: removeInvalidCharacters(link),
  };
  const { deviceId, news, lastNewsAt } = registrations;
  const isEligible = and(
    sql`${news} -> 'newsFeedIds' ? ${feedId}`,
    or(isNull(lastNewsAt), lte(lastNewsAt, clock.getNowMs() - MIN_NEWS_INTERVAL_MS)),
  );

  let lastDeviceId: string | undefined;
  do {
    const rows = await modifyRegistrations(database, {
      read: READ_COLUMNS,
      write: WRITE_COLUMNS,
      where: and(isEligible, lastDeviceId ? gt(deviceId, lastDeviceId) : undefined),
      limit: BATCH_SIZE,
      modify: (row) => deliverHeadline(row, headline, clock.getNowMs()),
    });
    lastDeviceId = rows.map((row) => row.deviceId).sort()[BATCH_SIZE - 1];
  } while (lastDeviceId);
}
