import { getAlertRuleKey, MAX_ALERT_RULES, MAX_WINDOW_MIN } from "@/core/alerts/alertRule";
import type { Registration } from "@/core/island/registration";
import { MINUTE_MS } from "@/core/time/clock";
import type { NewsSubscription, RegistrationRow } from "@/relay/database/schema";
import { buildSessionColumns, type IslandView } from "@/relay/island/islandSession";
import { reconcileSession } from "@/relay/island/reconcileSession";

const MAX_ENDED_ACTIVITY_IDS = 16;

function buildIslandView({ symbols, islandSettings, tzOffsetMin }: Registration): IslandView {
  const { pillMode, rotateSec, decimalSeparator } = islandSettings;
  return { tickerIds: symbols, pillMode, rotateSec, decimalSeparator, tzOffsetMin };
}

function buildNewsSubscription({ islandSettings }: Registration): NewsSubscription {
  const { newsTakeover, newsNotify, newsFeedIds } = islandSettings;
  return { newsTakeover, newsNotify, newsFeedIds };
}

/** Keeps the firings of registered rules, and of removed ones that may still be in cooldown. */
function pruneFirings(
  { lastFiringByRule }: RegistrationRow,
  { alerts }: Registration,
  nowMs: number,
): RegistrationRow["lastFiringByRule"] {
  const registeredKeys = new Set(
    alerts.map((rule) => getAlertRuleKey(rule.symbol, rule.thresholdPct, rule.windowMin)),
  );
  const entries = Object.entries(lastFiringByRule);
  const removedEntries = entries
    .filter(([key]) => !registeredKeys.has(key))
    .filter(([, { time }]) => nowMs - time < MAX_WINDOW_MIN * MINUTE_MS)
    .sort(([, a], [, b]) => b.time - a.time)
    .slice(0, MAX_ALERT_RULES);
  return Object.fromEntries([
    ...entries.filter(([key]) => registeredKeys.has(key)),
    ...removedEntries,
  ]);
}

/** Returns the row of a device that is unknown so far, before `applyRegistration`. */
export function createInitialRow(registration: Registration, nowMs: number): RegistrationRow {
  return {
    deviceId: registration.deviceId,
    revision: registration.revision,
    lastContactAt: nowMs,
    apnsEnvironment: registration.apnsEnvironment,
    islandView: buildIslandView(registration),
    islandSession: null,
    endedActivityIds: [],
    nextPushAt: null,
    alerts: [],
    lastFiringByRule: {},
    news: buildNewsSubscription(registration),
    lastNewsAt: null,
    pushToken: null,
    outbox: [],
    nextNotificationAt: null,
  };
}

export function applyRegistration(
  row: RegistrationRow,
  registration: Registration,
  nowMs: number,
): RegistrationRow {
  const islandView = buildIslandView(registration);
  const session = reconcileSession(row, registration, nowMs);
  const previousId = row.islandSession?.activityId;
  const replacedIds = previousId && previousId !== session?.activityId ? [previousId] : [];
  return {
    ...row,
    ...buildSessionColumns(session, islandView),
    revision: registration.revision,
    lastContactAt: nowMs,
    apnsEnvironment: registration.apnsEnvironment,
    islandView,
    endedActivityIds: [...row.endedActivityIds, ...replacedIds].slice(-MAX_ENDED_ACTIVITY_IDS),
    alerts: registration.alerts,
    lastFiringByRule: pruneFirings(row, registration, nowMs),
    news: buildNewsSubscription(registration),
    pushToken: registration.pushToken ?? null,
  };
}
