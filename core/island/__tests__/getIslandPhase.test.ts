import { getIslandPhase, type IslandPhase, type PhaseInput } from "../getIslandPhase";
import { IDLE_SESSION, type IslandSession } from "../islandSession";

const ACTIVITY = { id: "a", token: "ff", startedAt: 0, isRegistered: true };
const RUNNING: IslandSession = { ...IDLE_SESSION, state: "running", activity: ACTIVITY };
const STARTING: IslandSession = { ...RUNNING, activity: { ...ACTIVITY, isRegistered: false } };
const UNREPORTED: IslandSession = { ...RUNNING, state: "ended" };
const INPUT: PhaseInput = {
  session: IDLE_SESSION,
  relayStatus: "unknown",
  isOnline: true,
  areActivitiesEnabled: true,
  freeSecondsLeft: 300,
};

test.each<[IslandPhase, string, Partial<PhaseInput>]>([
  ["off", "idle", {}],
  ["disabled", "Live Activities are off", { areActivitiesEnabled: false }],
  ["limitReached", "no free time is left", { freeSecondsLeft: 0 }],
  ["starting", "the relay lacks the token", { session: STARTING }],
  ["unreachable", "the start cannot be sent", { session: STARTING, relayStatus: "unreachable" }],
  ["live", "running", { session: RUNNING }],
  ["stale", "a price is stale", { session: { ...RUNNING, state: "stale" } }],
  ["offline", "running offline", { session: RUNNING, isOnline: false }],
  ["checking", "the relay's count is pending", { session: UNREPORTED, freeSecondsLeft: 0 }],
  ["ended", "the relay cannot report", { session: UNREPORTED, relayStatus: "unreachable" }],
  ["ended", "Pro needs no count", { session: UNREPORTED, freeSecondsLeft: null }],
])("is %s when %s", (expected, _condition, overrides) => {
  expect(getIslandPhase({ ...INPUT, ...overrides })).toBe(expected);
});
