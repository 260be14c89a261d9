import fc from "fast-check";
import {
  getRunningActivity,
  IDLE_SESSION,
  type IslandEvent,
  islandSessionSchema,
  reduceIslandSession,
} from "../islandSession";
import { type IslandState, islandStateSchema } from "../registration";

const STARTED: IslandEvent = { type: "started", activityId: "a", nowMs: 0 };
const ENDED: IslandEvent = { type: "activityEnded" };
const LIMIT: IslandEvent = { type: "limitReached" };
const STALE: IslandEvent = { type: "contentChanged", isStale: true };

function buildReport(islandState: IslandState, activityId = "a", hasToken = true): IslandEvent {
  return { type: "relayReported", activityId, islandState, hasToken };
}

function reduceEvents(...events: IslandEvent[]) {
  return events.reduce(reduceIslandSession, IDLE_SESSION);
}

test.each<[string, IslandEvent[], IslandState]>([
  ["Start", [STARTED], "running"],
  ["stale content", [STARTED, STALE], "stale"],
  ["fresh content", [STARTED, STALE, { type: "contentChanged", isStale: false }], "running"],
  ["Stop", [STARTED, STALE, { type: "stopped" }], "idle"],
  ["a dismissal", [STARTED, ENDED], "ended"],
  ["a restart", [STARTED, ENDED, { ...STARTED, activityId: "b" }], "running"],
  ["the limit", [STARTED, LIMIT], "paused_limit"],
  ["the relay's limit", [STARTED, ENDED, buildReport("paused_limit")], "paused_limit"],
  ["a lifted limit", [STARTED, LIMIT, { type: "limitLifted" }], "idle"],
  ["a report on another activity", [STARTED, buildReport("ended", "b")], "running"],
])("the state after %s", (_name, events, state) => {
  expect(reduceEvents(...events).state).toBe(state);
});

test("ignores the token of a replaced activity", () => {
  const session = reduceEvents(
    STARTED,
    { type: "renewed", activityId: "b", nowMs: 1 },
    { type: "tokenIssued", activityId: "a", token: "ff" },
  );
  expect(session.activity).toMatchObject({ id: "b", token: null });
});

test("an activity is registered only once the relay has its token", () => {
  const withoutToken = buildReport("running", "a", false);
  expect(reduceEvents(STARTED, withoutToken).activity?.isRegistered).toBe(false);
  expect(reduceEvents(STARTED, buildReport("running")).activity?.isRegistered).toBe(true);
});

test("the relay's confirmation of the limit does not repeat the Paywall", () => {
  const shown: IslandEvent = { type: "paywallShown" };
  const session = reduceEvents(STARTED, ENDED, LIMIT, shown, buildReport("paused_limit"));
  expect(session.isPaywallDue).toBe(false);
});

describe("any sequence of events", () => {
  const activityId = fc.constantFrom("a", "b");
  const event: fc.Arbitrary<IslandEvent> = fc.oneof(
    fc.record({ type: fc.constantFrom("started", "renewed"), activityId, nowMs: fc.nat() }),
    fc.record({ type: fc.constant("tokenIssued"), activityId, token: fc.constantFrom("01", "02") }),
    fc.record({ type: fc.constant("contentChanged"), isStale: fc.boolean() }),
    fc.record({
      type: fc.constant("relayReported"),
      activityId,
      islandState: fc.constantFrom(...islandStateSchema.options),
      hasToken: fc.boolean(),
    }),
    fc
      .constantFrom("stopped", "activityEnded", "limitReached", "limitLifted", "paywallShown")
      .map((type) => ({ type })),
  );
  const session = fc.array(event, { maxLength: 30 }).map((events) => reduceEvents(...events));
  const options = { seed: 1, numRuns: 500 };

  test("gives a consistent session that can be persisted", () => {
    fc.assert(
      fc.property(session, (current) => {
        const { state, activity, isPaywallDue } = islandSessionSchema.parse(current);
        if (state === "running" || state === "stale") expect(activity).not.toBeNull();
        if (state === "idle") expect(activity).toBeNull();
        if (isPaywallDue) expect(state).toBe("paused_limit");
      }),
      options,
    );
  });

  test("leaves a session that only Start can make run", () => {
    fc.assert(
      fc.property(session, event, (current, nextEvent) => {
        fc.pre(!getRunningActivity(current) && nextEvent.type !== "started");
        expect(getRunningActivity(reduceIslandSession(current, nextEvent))).toBeNull();
      }),
      options,
    );
  });

  test("leaves a session on which a repeated event has no further effect", () => {
    fc.assert(
      fc.property(session, event, (current, nextEvent) => {
        const next = reduceIslandSession(current, nextEvent);
        expect(reduceIslandSession(next, nextEvent)).toEqual(next);
      }),
      options,
    );
  });
});
