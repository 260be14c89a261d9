import { getRunningActivity, type IslandSession } from "./islandSession";

export type IslandPhase =
  | "off"
  | "starting"
  | "live"
  | "stale"
  | "unreachable"
  | "offline"
  | "checking"
  | "ended"
  | "limitReached"
  | "disabled";

/** The outcome of the latest request to the relay since the app came to the foreground. */
export type RelayStatus = "unknown" | "accepted" | "refused" | "unreachable";

export interface PhaseInput {
  session: IslandSession;
  relayStatus: RelayStatus;
  isOnline: boolean;
  areActivitiesEnabled: boolean;
  /** Null on the Pro plan. */
  freeSecondsLeft: number | null;
}

/** Combines the session with the conditions around it into the one state that the user is told. */
export function getIslandPhase(input: PhaseInput): IslandPhase {
  const { session, relayStatus, freeSecondsLeft } = input;
  const activity = getRunningActivity(session);
  if (activity) {
    if (!input.isOnline) return "offline";
    if (relayStatus === "unreachable") return "unreachable";
    if (!activity.isRegistered) return "starting";
    return session.state === "stale" ? "stale" : "live";
  }
  if (!input.areActivitiesEnabled) return "disabled";
  const isCountProvisional = session.activity !== null && freeSecondsLeft !== null;
  if (isCountProvisional && relayStatus !== "unreachable") return "checking";
  if (freeSecondsLeft === 0) return "limitReached";
  return session.state === "ended" ? "ended" : "off";
}
