import fc from "fast-check";
import { AAPL, BTC, createToken, ETH, START_MS } from "@/relay/__tests__/support/fixtures";
import { simulateIsland } from "./simulateIsland";

const THREE_TICKERS = { symbols: [BTC, ETH, AAPL] };

describe("rotation", () => {
  it.each([3, 5, 10])("shows the tickers in order every %i s", (rotateSec) => {
    const island = simulateIsland({ ...THREE_TICKERS, islandSettings: { rotateSec } });
    island.runUntil(3 * rotateSec);

    expect(island.listPushes("symbol")).toEqual(["BTC", "ETH", "AAPL", "BTC"]);
    expect(island.listPushes("second")).toEqual([0, 1, 2, 3].map((step) => step * rotateSec));
  });

  it("updates a single ticker every 10 s", () => {
    const island = simulateIsland({ symbols: [BTC], islandSettings: { rotateSec: 3 } });
    island.runUntil(20);

    expect(island.listPushes("second")).toEqual([0, 10, 20]);
  });

  it("applies a faster speed without waiting for the old interval", () => {
    const island = simulateIsland();
    island.runUntil(1);
    island.register({ islandSettings: { rotateSec: 3 } });
    island.runUntil(7);

    expect(island.listPushes("second")).toEqual([0, 4, 7]);
  });

  it("skips no ticker when the shown one is removed", () => {
    const island = simulateIsland(THREE_TICKERS);
    island.runUntil(0);
    island.register({ symbols: [ETH, AAPL] });
    island.runUntil(20);

    expect(island.listPushes("symbol")).toEqual(["BTC", "ETH", "AAPL"]);
  });

  it("repeats the ticker of a push that failed", () => {
    const island = simulateIsland(THREE_TICKERS);
    island.getOutcome = (second) => ({ type: second === 10 ? "unavailable" : "accepted" });
    island.runUntil(30);

    expect(island.listPushes("symbol")).toEqual(["BTC", "ETH", "ETH", "AAPL"]);
  });

  it("sends one push after an outage and resumes from there", () => {
    const island = simulateIsland();
    island.runUntil(0);
    island.skipTo(607);
    island.runUntil(620);

    expect(island.listPushes("second")).toEqual([0, 607, 617]);
  });
});

describe("payload", () => {
  it("sets the stale date 30 s ahead and lets APNs store nothing", () => {
    const island = simulateIsland();
    island.runUntil(0);

    expect(island.pushes[0]).toMatchObject({
      timestamp: START_MS / 1000,
      "stale-date": START_MS / 1000 + 30,
      priority: 5,
      expiresAt: 0,
    });
  });

  it("has strictly increasing timestamps however quickly tokens rotate", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(12_000), { minLength: 1, maxLength: 20 }), (delaysMs) => {
        const island = simulateIsland();
        let elapsedMs = 0;
        for (const delayMs of delaysMs) {
          elapsedMs += delayMs;
          island.runUntil(elapsedMs / 1000);
          island.register({ activityToken: createToken() });
        }
        const timestamps = island.listPushes("timestamp");
        expect(timestamps).toEqual([...new Set(timestamps)].sort((a, b) => a - b));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it("waits for quotes that are loading", () => {
    const island = simulateIsland();
    island.isLoading = true;
    island.runUntil(1);
    island.isLoading = false;
    island.runUntil(2);

    expect(island.listPushes("second")).toEqual([1.2]);
  });

  it("leaves the phone's last prices in place when it has none", () => {
    const island = simulateIsland();
    island.getUpdatedAt = () => undefined;
    island.runUntil(60);

    expect(island.pushes).toEqual([]);
  });
});

describe("stale prices", () => {
  function simulateOutageOfAapl() {
    const island = simulateIsland({ symbols: [BTC, AAPL] });
    island.getUpdatedAt = (tickerId, nowMs) => (tickerId === AAPL ? START_MS - 4000 : nowMs);
    return island;
  }

  it("marks only the failed ticker, 30 s after its last price and at priority 10", () => {
    const island = simulateOutageOfAapl();
    island.runUntil(26);

    expect(island.pushes.at(-1)).toMatchObject({
      second: 26,
      priority: 10,
      props: { tickers: [{ status: "live" }, { status: "stale", time: "11:59" }] },
    });
  });

  it("does not rotate with the push that marks a ticker", () => {
    const island = simulateOutageOfAapl();
    island.runUntil(30);

    expect(island.listPushes("symbol")).toEqual(["BTC", "AAPL", "BTC", "BTC", "AAPL"]);
  });

  it("uses priority 10 again only for the recovery", () => {
    const island = simulateOutageOfAapl();
    island.runUntil(30);
    island.getUpdatedAt = (_tickerId, nowMs) => nowMs;
    island.runUntil(50);

    expect(island.listPushes("priority")).toEqual([5, 5, 5, 10, 5, 10, 5]);
  });

  it("limits a flapping source to ten priority 10 pushes an hour", () => {
    const island = simulateIsland();
    island.getUpdatedAt = (_tickerId, nowMs) => nowMs - (nowMs % 60_000);
    island.runUntil(3599);

    expect(island.pushes.filter(({ priority }) => priority === 10)).toHaveLength(10);
  });

  it("reports the state stale once every ticker is", () => {
    const island = simulateIsland();
    island.getUpdatedAt = () => START_MS;
    island.runUntil(30);

    expect(island.getResponse().islandState).toBe("stale");
  });
});

describe("APNs responses", () => {
  it("sends a new token one push at a time, with backoff, until one is accepted", () => {
    const island = simulateIsland({ islandSettings: { rotateSec: 3 } });
    island.getOutcome = (second) => ({ type: second < 30 ? "unavailable" : "accepted" });
    island.runUntil(36);

    expect(island.listPushes("second")).toEqual([0, 10, 30, 33, 36]);
  });

  it("backs off from a token after a 429", () => {
    const island = simulateIsland({ islandSettings: { rotateSec: 3 } });
    island.getOutcome = (second) => ({ type: second === 3 ? "throttled" : "accepted" });
    island.runUntil(21);

    expect(island.listPushes("second")).toEqual([0, 3, 18, 21]);
  });

  it("sends nothing more to a bad token, and resumes with a new one", () => {
    const island = simulateIsland();
    island.getOutcome = (second) => ({ type: second === 0 ? "badToken" : "accepted" });
    island.runUntil(60);
    island.register({ activityToken: createToken() });
    island.runUntil(70);

    expect(island.listPushes("second")).toEqual([0, 60, 70]);
  });

  it("keeps the token when APNs rejects the push itself", () => {
    const island = simulateIsland();
    island.getOutcome = (second) => ({ type: second === 10 ? "rejected" : "accepted" });
    island.runUntil(20);

    expect(island.listPushes("second")).toEqual([0, 10, 20]);
  });
});
