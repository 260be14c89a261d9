import type { DecimalSeparator } from "@/core/format/decimalSeparator";
import type { ActivityInput } from "@/core/island/buildActivityProps";
import { addRunningTime, type FreeUsage, getFreeLimitAt } from "@/core/island/freeUsage";
import type { PillMode } from "@/core/island/registration";
import type { RotationPosition } from "@/core/island/rotation";
import { HOUR_MS } from "@/core/time/clock";

/** iOS ends a Live Activity after this long. */
const MAX_LIFETIME_MS = 8 * HOUR_MS;

/** The part of a registration that determines what is displayed. */
export interface IslandView {
  tickerIds: string[];
  pillMode: PillMode;
  rotateSec: number;
  decimalSeparator: DecimalSeparator;
  tzOffsetMin: number;
}

export type Headline = NonNullable<ActivityInput["news"]>;

/** The relay's bookkeeping for the latest Live Activity of a device. */
export interface IslandSession {
  activityId: string;
  /** "idle" means stopped by the app. Only "running" can change to another state by itself. */
  state: "running" | "idle" | "paused_limit" | "ended";
  startedAt: number;
  endedAt?: number;
  /** Absent until the app reports it, and once nothing is left to send. */
  token?: string;

  /** The count at `countingSince`. Absent if the app has not reported one. */
  freeUsage?: FreeUsage;
  /** Absent on the Pro plan. */
  countingSince?: number;

  position: RotationPosition | null;
  nextRotationAt: number;
  /** When the oldest price of the last push turns stale. */
  nextStaleAt?: number;
  pendingNews?: Headline & { expiresAt: number };
  /**
   * Present while pushes are sent one at a time until APNs accepts one: for a new token, after a
   * 429, and for `end`.
   */
  probe?: { nextAttemptAt: number; attemptCount: number };

  lastTimestampSec: number;
  staleTickerIds: string[];
  /** When the priority 10 pushes of the last hour were sent. */
  highPriorityTimes: number[];
}

type Expiry = { state: "paused_limit" | "ended"; time: number };

function getExpiry(session: IslandSession, tzOffsetMin: number): Expiry {
  const { startedAt, freeUsage, countingSince } = session;
  const lifetimeEndAt = startedAt + MAX_LIFETIME_MS;
  if (freeUsage && countingSince !== undefined) {
    const limitAt = getFreeLimitAt(freeUsage, countingSince, tzOffsetMin);
    if (limitAt <= lifetimeEndAt) return { state: "paused_limit", time: limitAt };
  }
  return { state: "ended", time: lifetimeEndAt };
}

/** Ends `session` and schedules its `end` push. */
export function endSession(session: IslandSession, { state, time }: Expiry): IslandSession {
  const probe = { nextAttemptAt: time, attemptCount: 0 };
  return { ...session, state, endedAt: time, pendingNews: undefined, probe };
}

/** Ends `session` if it has reached the free limit or its lifetime. */
export function expireSession(
  session: IslandSession,
  tzOffsetMin: number,
  nowMs: number,
): IslandSession {
  if (session.state !== "running") return session;
  const expiry = getExpiry(session, tzOffsetMin);
  return nowMs >= expiry.time ? endSession(session, expiry) : session;
}

/** Deletes the token, after which `session` causes no push. */
export function deleteToken(session: IslandSession): IslandSession {
  return { ...session, token: undefined, probe: undefined };
}

/** Derives the count from timestamps, so that a relay outage neither adds nor costs free time. */
export function getSessionUsage(
  { freeUsage, countingSince, endedAt }: IslandSession,
  tzOffsetMin: number,
  nowMs: number,
): FreeUsage | undefined {
  if (!freeUsage || countingSince === undefined) return freeUsage;
  return addRunningTime(freeUsage, countingSince, endedAt ?? nowMs, tzOffsetMin);
}

function getNextPushAt(session: IslandSession | null, tzOffsetMin: number): number | null {
  if (!session?.token) return null;
  const { state, probe, nextRotationAt, nextStaleAt = nextRotationAt } = session;
  if (state !== "running") return probe?.nextAttemptAt ?? null;
  const updateAt = Math.max(Math.min(nextRotationAt, nextStaleAt), probe?.nextAttemptAt ?? 0);
  return Math.min(updateAt, getExpiry(session, tzOffsetMin).time);
}

export const SESSION_COLUMNS = ["islandSession", "nextPushAt"] as const;

export interface SessionColumns {
  islandSession: IslandSession | null;
  nextPushAt: number | null;
}

/** Returns the values of `SESSION_COLUMNS`, which must be written together. */
export function buildSessionColumns(
  session: IslandSession | null,
  { tzOffsetMin }: IslandView,
): SessionColumns {
  return { islandSession: session, nextPushAt: getNextPushAt(session, tzOffsetMin) };
}
