import { z } from "zod";
import { type IslandState, islandStateSchema } from "./registration";

const sessionActivitySchema = z.object({
  id: z.string(),
  /** Null until iOS issues it. */
  token: z.string().nullable(),
  startedAt: z.number(),
  /** Whether the relay has accepted a token, and can therefore update the activity. */
  isRegistered: z.boolean(),
});

export const islandSessionSchema = z.object({
  state: islandStateSchema,
  /**
   * The running activity. One that ended outside the app stays here until the relay has reported
   * on it, because only the relay knows why it ended and how much free time it used.
   */
  activity: sessionActivitySchema.nullable(),
  isPaywallDue: z.boolean(),
});

export type SessionActivity = z.infer<typeof sessionActivitySchema>;
export type IslandSession = z.infer<typeof islandSessionSchema>;

export type IslandEvent =
  | { type: "started" | "renewed"; activityId: string; nowMs: number }
  | { type: "tokenIssued"; activityId: string; token: string }
  | { type: "contentChanged"; isStale: boolean }
  | { type: "relayReported"; activityId: string; islandState: IslandState; hasToken: boolean }
  | { type: "stopped" }
  | { type: "activityEnded" }
  | { type: "limitReached" }
  | { type: "limitLifted" }
  | { type: "paywallShown" };

export const IDLE_SESSION: IslandSession = { state: "idle", activity: null, isPaywallDue: false };

function isRunningState(state: IslandState): boolean {
  return state === "running" || state === "stale";
}

export function getRunningActivity(session: IslandSession): SessionActivity | null {
  return isRunningState(session.state) ? session.activity : null;
}

function createRunningSession(id: string, startedAt: number): IslandSession {
  const activity = { id, token: null, startedAt, isRegistered: false };
  return { state: "running", activity, isPaywallDue: false };
}

function applyRelayReport(
  session: IslandSession,
  islandState: IslandState,
  hasToken: boolean,
): IslandSession {
  const activity = getRunningActivity(session);
  if (activity && isRunningState(islandState)) {
    if (activity.isRegistered || !hasToken) return session;
    return { ...session, activity: { ...activity, isRegistered: true } };
  }
  if (islandState !== "paused_limit") return { ...IDLE_SESSION, state: "ended" };
  const isPaywallDue = session.state !== "paused_limit" || session.isPaywallDue;
  return { state: "paused_limit", activity: null, isPaywallDue };
}

/** Returns the session after `event`, or `session` itself if the event does not apply to it. */
export function reduceIslandSession(session: IslandSession, event: IslandEvent): IslandSession {
  const activity = getRunningActivity(session);
  switch (event.type) {
    case "started":
      return activity ? session : createRunningSession(event.activityId, event.nowMs);
    case "renewed":
      return activity ? createRunningSession(event.activityId, event.nowMs) : session;
    case "tokenIssued":
      if (activity?.id !== event.activityId || activity.token === event.token) return session;
      return { ...session, activity: { ...activity, token: event.token } };
    case "contentChanged": {
      const state = event.isStale ? "stale" : "running";
      return activity && state !== session.state ? { ...session, state } : session;
    }
    case "relayReported":
      if (session.activity?.id !== event.activityId) return session;
      return applyRelayReport(session, event.islandState, event.hasToken);
    case "stopped":
      return IDLE_SESSION;
    case "activityEnded":
      return activity ? { ...session, state: "ended" } : session;
    case "limitReached":
      if (activity) return { state: "paused_limit", activity: null, isPaywallDue: true };
      if (session.state !== "ended") return session;
      return { ...session, state: "paused_limit", isPaywallDue: true };
    case "limitLifted":
      return session.state === "paused_limit" ? IDLE_SESSION : session;
    case "paywallShown":
      return session.isPaywallDue ? { ...session, isPaywallDue: false } : session;
  }
}
