import { SECOND_MS } from "@/core/time/clock";
import type { PushOutcome } from "@/relay/apns/push";
import { deleteToken, type IslandSession } from "@/relay/island/islandSession";

const THROTTLE_DELAY_MS = 15 * SECOND_MS;

export interface IslandPushResult {
  /** The session when the push was claimed, and as the claim left it. */
  before: IslandSession;
  after: IslandSession;
  outcome: PushOutcome;
}

/** Returns false for the usual case, an accepted update, which then costs no database write. */
export function isWorthRecording({ after, outcome }: IslandPushResult): boolean {
  return outcome.type !== "accepted" || after.probe !== undefined;
}

/** Makes the next push repeat what a lost one carried, so that no ticker is skipped. */
function rewindSession(session: IslandSession, { before, after }: IslandPushResult): IslandSession {
  if (session.lastTimestampSec !== after.lastTimestampSec) return session;
  return { ...session, position: before.position, staleTickerIds: before.staleTickerIds };
}

export function applyPushOutcome(
  session: IslandSession,
  result: IslandPushResult,
  nowMs: number,
): IslandSession {
  const { after, outcome } = result;
  if (session.activityId !== after.activityId || session.token !== after.token) return session;
  const isEndPush = after.state !== "running";
  const isRunning = session.state === "running";

  switch (outcome.type) {
    case "accepted":
      if (isEndPush) return deleteToken(session);
      return isRunning ? { ...session, probe: undefined } : session;
    case "unregistered": {
      // The user dismissed the activity, perhaps before the relay's count reached the limit.
      const { invalidSince } = outcome;
      if (session.endedAt !== undefined && session.endedAt <= invalidSince) {
        return deleteToken(session);
      }
      return { ...deleteToken(session), state: "ended", endedAt: Math.min(invalidSince, nowMs) };
    }
    case "badToken":
      return deleteToken(session);
    case "rejected":
      return isEndPush ? deleteToken(session) : session;
    case "throttled": {
      const probe = session.probe ?? { nextAttemptAt: nowMs + THROTTLE_DELAY_MS, attemptCount: 1 };
      return { ...rewindSession(session, result), probe };
    }
    case "unavailable":
      return rewindSession(session, result);
  }
}
