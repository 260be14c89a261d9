import { getFreeSecondsLeft } from "@/core/island/freeUsage";
import type { IslandState, RegistrationResponse } from "@/core/island/registration";
import type { RegistrationRow } from "@/relay/database/schema";
import { expireSession, getSessionUsage, type IslandSession } from "@/relay/island/islandSession";

function getIslandState(session: IslandSession | null, tickerIds: string[]): IslandState {
  if (!session) return "idle";
  const isStale = tickerIds.every((tickerId) => session.staleTickerIds.includes(tickerId));
  return session.state === "running" && isStale ? "stale" : session.state;
}

export function buildRegistrationResponse(
  { islandSession, islandView, lastFiringByRule }: RegistrationRow,
  nowMs: number,
): RegistrationResponse {
  const { tickerIds, tzOffsetMin } = islandView;
  const session = islandSession && expireSession(islandSession, tzOffsetMin, nowMs);
  const usage = session && getSessionUsage(session, tzOffsetMin, nowMs);
  return {
    islandState: getIslandState(session, tickerIds),
    freeSecondsLeft: usage ? Math.ceil(getFreeSecondsLeft(usage, nowMs, tzOffsetMin)) : null,
    lastFiredAtByRule: Object.fromEntries(
      Object.entries(lastFiringByRule).map(([key, { time }]) => [key, time]),
    ),
  };
}
