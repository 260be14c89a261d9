import { createFreeUsage } from "@/core/island/freeUsage";
import { FREE_SECONDS_PER_DAY, type Registration } from "@/core/island/registration";
import { getRotationIntervalMs } from "@/core/island/rotation";
import type { RegistrationRow } from "@/relay/database/schema";
import {
  deleteToken,
  endSession,
  expireSession,
  getSessionUsage,
  type IslandSession,
  type IslandView,
} from "@/relay/island/islandSession";

type IslandRow = Pick<RegistrationRow, "islandSession" | "islandView" | "endedActivityIds">;

function createSession(
  activityId: string,
  { freeSecondsLeft, tzOffsetMin }: Registration,
  previous: IslandSession | null,
  nowMs: number,
): IslandSession {
  return {
    activityId,
    state: "running",
    startedAt: nowMs,
    freeUsage:
      freeSecondsLeft === undefined
        ? undefined
        : createFreeUsage(freeSecondsLeft, nowMs, tzOffsetMin),
    position: null,
    nextRotationAt: nowMs,
    lastTimestampSec: 0,
    staleTickerIds: [],
    highPriorityTimes: previous?.highPriorityTimes ?? [],
  };
}

/** For an activity that is already gone from the phone, and so needs no `end` push. */
function stopSession(
  session: IslandSession,
  state: "idle" | "ended",
  nowMs: number,
): IslandSession {
  return { ...deleteToken(session), state, endedAt: session.endedAt ?? nowMs };
}

/** Counts the time so far under the previous plan and offset, and continues under the new ones. */
function applyPlan(
  session: IslandSession,
  { isPro, freeSecondsLeft = FREE_SECONDS_PER_DAY, tzOffsetMin }: Registration,
  previousView: IslandView,
  nowMs: number,
): IslandSession {
  const usage = getSessionUsage(session, previousView.tzOffsetMin, nowMs);
  if (isPro) return { ...session, freeUsage: usage, countingSince: undefined };
  const freeUsage = usage ?? createFreeUsage(freeSecondsLeft, nowMs, tzOffsetMin);
  return { ...session, freeUsage, countingSince: nowMs };
}

/** Brings the next push forward when the rotation has become faster. */
function applyRotationSpeed(
  session: IslandSession,
  { symbols, islandSettings }: Registration,
  previousView: IslandView,
  nowMs: number,
): IslandSession {
  const intervalMs = getRotationIntervalMs(symbols.length, islandSettings.rotateSec);
  const previousMs = getRotationIntervalMs(previousView.tickerIds.length, previousView.rotateSec);
  if (intervalMs >= previousMs) return session;
  return { ...session, nextRotationAt: Math.min(session.nextRotationAt, nowMs + intervalMs) };
}

function applyToken(
  session: IslandSession,
  token: string | undefined,
  nowMs: number,
): IslandSession {
  // An ended session keeps its probe until the `end` push, which may be waiting for this token.
  const hasPushToSend = session.state === "running" || session.probe !== undefined;
  if (!token || token === session.token || !hasPushToSend) return session;
  const probe = { nextAttemptAt: nowMs, attemptCount: 0 };
  return { ...session, token, probe, nextRotationAt: nowMs };
}

/** Returns the session of a device after it has sent `registration`. */
export function reconcileSession(
  { islandSession, islandView, endedActivityIds }: IslandRow,
  registration: Registration,
  nowMs: number,
): IslandSession | null {
  const { activityId } = registration;
  const previous = islandSession && expireSession(islandSession, islandView.tzOffsetMin, nowMs);
  if (activityId === undefined) return previous && stopSession(previous, "idle", nowMs);
  if (previous && endedActivityIds.includes(activityId)) {
    return stopSession(previous, "ended", nowMs);
  }

  let session =
    previous?.activityId === activityId
      ? previous
      : createSession(activityId, registration, previous, nowMs);
  if (session.state === "idle") return stopSession(session, "ended", nowMs);
  if (session.state === "running") {
    session = applyPlan(session, registration, islandView, nowMs);
    session = applyRotationSpeed(session, registration, islandView, nowMs);
    session =
      registration.symbols.length === 0
        ? endSession(session, { state: "ended", time: nowMs })
        : expireSession(session, registration.tzOffsetMin, nowMs);
  }
  return applyToken(session, registration.activityToken, nowMs);
}
