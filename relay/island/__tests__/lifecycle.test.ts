import { createToken, START_MS } from "@/relay/__tests__/support/fixtures";
import { simulateIsland } from "./simulateIsland";

const STOPPED = { activityId: undefined, activityToken: undefined };
const MIDNIGHT_MS = Date.parse("2027-03-14T00:00:00-05:00");

function simulateFreeIsland(freeSecondsLeft, overrides = {}, startMs = START_MS) {
  return simulateIsland({ isPro: false, freeSecondsLeft, ...overrides }, startMs);
}

function getEndSeconds(island) {
  return island.pushes.filter(({ event }) => event === "end").map(({ second }) => second);
}

describe("ending", () => {
  it("sends nothing after the app has stopped the island", () => {
    const island = simulateIsland();
    island.runUntil(5);
    const { islandState } = island.register(STOPPED);
    island.runUntil(60);

    expect([islandState, island.listPushes("second")]).toEqual(["idle", [0]]);
  });

  it("never restarts a stopped activity", () => {
    const island = simulateIsland();
    const original = island.getRegistration();
    island.register(STOPPED);
    const { islandState } = island.register(original);
    island.runUntil(60);

    expect([islandState, island.pushes]).toEqual(["ended", []]);
  });

  it("never restarts an activity that another has replaced", () => {
    const island = simulateIsland();
    const original = island.getRegistration();
    island.register({ activityId: "second", activityToken: createToken() });

    expect(island.register(original).islandState).toBe("ended");
  });

  it("ends the island when its last ticker is removed", () => {
    const island = simulateIsland();
    island.runUntil(5);
    island.register({ symbols: [] });
    island.runUntil(60);

    expect(island.listPushes("event")).toEqual(["update", "end"]);
  });

  it("ends a Pro island after 8 h", () => {
    const island = simulateIsland();
    island.skipTo(8 * 3600 - 5);
    island.runUntil(9 * 3600);

    expect([getEndSeconds(island), island.getResponse().islandState]).toEqual([[28_800], "ended"]);
  });

  it("retries the end push until APNs accepts it", () => {
    const island = simulateFreeIsland(10);
    island.getOutcome = (second) => ({
      type: [10, 20].includes(second) ? "throttled" : "accepted",
    });
    island.runUntil(600);

    expect(getEndSeconds(island)).toEqual([10, 20, 40]);
  });

  it("gives up on an end push that keeps failing", () => {
    const island = simulateFreeIsland(0);
    island.getOutcome = () => ({ type: "unavailable" });
    island.runUntil(86_400);

    expect(getEndSeconds(island)).toHaveLength(120);
  });
});

describe("free limit", () => {
  it("ends the island exactly when the seconds run out", () => {
    const island = simulateFreeIsland(14);
    island.runUntil(600);

    expect(island.listPushes("second")).toEqual([0, 10, 14]);
    expect(island.pushes.at(-1)).toMatchObject({ event: "end", priority: 10 });
    expect(island.getResponse()).toMatchObject({ islandState: "paused_limit", freeSecondsLeft: 0 });
  });

  it("ignores the app's count while the activity stays the same", () => {
    const island = simulateFreeIsland(300);
    island.runUntil(100);

    expect(island.register({ freeSecondsLeft: 300 }).freeSecondsLeft).toBe(200);
  });

  it("stops counting at Stop", () => {
    const island = simulateFreeIsland(300);
    island.runUntil(100);
    island.register(STOPPED);
    island.runUntil(1000);

    expect(island.register().freeSecondsLeft).toBe(200);
  });

  it("takes the app's count for a new activity", () => {
    const island = simulateFreeIsland(300);
    island.runUntil(100);

    expect(island.register({ activityId: "new", freeSecondsLeft: 230 }).freeSecondsLeft).toBe(230);
  });

  it("stops counting when the user dismisses the island", () => {
    const island = simulateFreeIsland(300);
    island.runUntil(60);
    island.getOutcome = () => ({ type: "unregistered", invalidSince: START_MS + 60_000 });
    island.runUntil(3660);

    expect(island.register()).toMatchObject({ islandState: "ended", freeSecondsLeft: 240 });
  });

  it("counts from the start when the token arrives late", () => {
    const island = simulateFreeIsland(30, { activityToken: undefined });
    island.runUntil(25);
    island.register({ activityToken: createToken() });
    island.runUntil(600);

    expect(island.listPushes("second")).toEqual([25, 30]);
  });

  it("sends only the end push to a token that arrives after the limit", () => {
    const island = simulateFreeIsland(30, { activityToken: undefined });
    island.runUntil(45);
    island.register({ activityToken: createToken() });
    island.runUntil(600);

    expect(island.listPushes("event")).toEqual(["end"]);
  });

  it("does not send the end push again when the app repeats its registration", () => {
    const island = simulateFreeIsland(10);
    island.runUntil(20);
    island.register();
    island.runUntil(600);

    expect(getEndSeconds(island)).toEqual([10]);
  });

  it("grants five more minutes at midnight during a run", () => {
    const island = simulateFreeIsland(90, {}, MIDNIGHT_MS - 60_000);
    island.runUntil(1000);

    expect(getEndSeconds(island)).toEqual([360]);
  });

  it("has five minutes again after midnight, without restarting the activity", () => {
    const island = simulateFreeIsland(10, {}, MIDNIGHT_MS - 60_000);
    island.runUntil(61);

    expect(island.register()).toMatchObject({ islandState: "paused_limit", freeSecondsLeft: 300 });
  });

  it("grants nothing when daylight saving starts during a run", () => {
    const island = simulateFreeIsland(200, {}, Date.parse("2027-03-14T01:59:00-05:00"));
    island.runUntil(60);
    island.register({ tzOffsetMin: -240 });
    island.runUntil(1000);

    expect(getEndSeconds(island)).toEqual([200]);
  });
});

describe("a change of plan during a run", () => {
  it("lifts the limit on becoming Pro", () => {
    const island = simulateFreeIsland(60);
    island.runUntil(50);
    island.register({ isPro: true, freeSecondsLeft: undefined });
    island.runUntil(1000);

    expect(island.getResponse().islandState).toBe("running");
  });

  it("counts from the moment that Pro ends", () => {
    const island = simulateIsland();
    island.runUntil(1000);
    island.register({ isPro: false, freeSecondsLeft: 120 });
    island.runUntil(2000);

    expect(getEndSeconds(island)).toEqual([1120]);
  });

  it("resumes its own count when Pro begins and ends within one run", () => {
    const island = simulateFreeIsland(60);
    island.runUntil(50);
    island.register({ isPro: true, freeSecondsLeft: undefined });
    island.runUntil(500);

    expect(island.register({ isPro: false, freeSecondsLeft: 300 }).freeSecondsLeft).toBe(10);
  });

  it("does not revive an activity that reached the limit before Pro began", () => {
    const island = simulateFreeIsland(10);
    island.skipTo(20);

    expect(island.register({ isPro: true }).islandState).toBe("paused_limit");
  });
});
