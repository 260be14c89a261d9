import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { buildLocalContent } from "../buildLocalContent";
import { startIsland } from "../startIsland";
import { buildResponse, launchApp } from "./support/launchApp";

describe("startIsland", () => {
  test("creates one activity when it is called twice", async () => {
    const app = await launchApp();
    expect([startIsland(app), startIsland(app)]).toEqual(["started", "alreadyRunning"]);
    expect(app.liveActivity.listActivities()).toHaveLength(1);
  });

  test("refuses to start without an island ticker", async () => {
    const app = await launchApp();
    app.stores.watchlist.setState({ items: [] });
    expect(startIsland(app)).toBe("noTickers");
    expect(app.liveActivity.listActivities()).toEqual([]);
  });

  test("reports that Live Activities are disabled", async () => {
    const app = await launchApp();
    await app.liveActivity.setActivitiesEnabled(false);
    expect(startIsland(app)).toBe("disabled");
    expect(app.stores.islandStatus.getState().areActivitiesEnabled).toBe(false);
  });

  test("stays idle when iOS refuses the activity", async () => {
    const app = await launchApp();
    await app.showScreen("lock");
    expect(startIsland(app)).toBe("failed");
    expect(app.getSession().state).toBe("idle");
  });
});

describe("tokens", () => {
  test("registers a token that arrives after the app has left the foreground", async () => {
    const app = await launchApp();
    app.liveActivity.state.setState({ isTokenWithheld: true });
    await app.start();
    await app.showScreen("lock");
    expect(app.getLastRequest()?.activityToken).toBeUndefined();

    app.liveActivity.state.setState({ isTokenWithheld: false });
    await app.settle();
    expect(app.getLastRequest()?.activityToken).toEqual(expect.any(String));
  });

  test("retries a token whose request fails just after the app has left the foreground", async () => {
    const app = await launchApp();
    app.liveActivity.state.setState({ isTokenWithheld: true });
    await app.start();
    await app.showScreen("lock");
    app.relay.putRegistration.mockRejectedValueOnce(new TypeError("Network request failed"));
    app.liveActivity.state.setState({ isTokenWithheld: false });
    await app.settle();

    await app.advance(SECOND_MS);
    expect(app.getSession().activity?.isRegistered).toBe(true);
  });

  test("registers a rotated token for the same activity", async () => {
    const app = await launchApp();
    await app.start();
    const activityId = app.getLastRequest()?.activityId;
    app.liveActivity.rotateTokens();
    await app.settle();
    const activityToken = app.liveActivity.state.getState().activities[0]?.token;
    expect(app.getLastRequest()).toMatchObject({ activityId, activityToken });
  });
});

describe("relaunch", () => {
  test("resumes the running activity, and no request omits it", async () => {
    const app = await launchApp();
    await app.start();
    const activityId = app.getSession().activity?.id;
    const relaunched = await launchApp(app.phone);
    expect(relaunched.getSession().state).toBe("running");
    expect(relaunched.getRequests().map((request) => request.activityId)).toEqual([activityId]);
  });

  test("ends an activity that the session does not know", async () => {
    const app = await launchApp();
    app.liveActivity.startActivity(buildLocalContent(app, 0));
    const relaunched = await launchApp(app.phone);
    expect(relaunched.liveActivity.listActivities()).toEqual([]);
  });
});

describe("ending", () => {
  test("removing the last ticker stops the island", async () => {
    const app = await launchApp();
    await app.start();
    app.stores.watchlist.removeTicker("crypto:BTC");
    app.stores.watchlist.setOnIsland("mkt:AAPL", false);
    expect(app.getSession().state).toBe("idle");
    expect(app.liveActivity.listActivities()).toEqual([]);
  });

  test("a dismissed activity is ended, even if the relay has not noticed", async () => {
    const app = await launchApp();
    await app.start();
    await app.liveActivity.dismissActivities();
    await app.advance(SECOND_MS);
    expect(app.getSession()).toMatchObject({ state: "ended", activity: null });
    expect(app.getLastRequest()?.activityId).toBeUndefined();
  });

  test("after 8 hours the session is ended and the Lock Screen is cleared", async () => {
    const app = await launchApp();
    app.setPro(true);
    await app.start();
    await app.showScreen("lock");
    await app.advance(8 * HOUR_MS);
    await app.showScreen("app");
    expect(app.getSession().state).toBe("ended");
    expect(app.liveActivity.listActivities()).toEqual([]);
  });

  test("removes the activity when the relay reports it ended", async () => {
    const app = await launchApp();
    app.relay.putRegistration.mockResolvedValue(buildResponse({ islandState: "ended" }));
    await app.start();
    expect(app.liveActivity.listActivities()).toEqual([]);
  });
});

describe("renewal", () => {
  async function launchAndLock(durationMs: number) {
    const app = await launchApp();
    app.setPro(true);
    await app.start();
    await app.showScreen("lock");
    await app.advance(durationMs);
    return { app, firstId: app.getSession().activity?.id };
  }

  test("replaces an activity older than 4 hours in the foreground", async () => {
    const { app, firstId } = await launchAndLock(4 * HOUR_MS);
    await app.showScreen("app");
    await app.advance(SECOND_MS);
    const id = app.getLastRequest()?.activityId;
    expect(id).not.toBe(firstId);
    expect(app.liveActivity.listActivities()).toEqual([{ id, isActive: true }]);
  });

  test("keeps a younger activity", async () => {
    const { app, firstId } = await launchAndLock(4 * HOUR_MS - MINUTE_MS);
    await app.showScreen("app");
    await app.advance(SECOND_MS);
    expect(app.getSession().activity?.id).toBe(firstId);
  });

  test("keeps the old activity while the relay is unreachable", async () => {
    const { app, firstId } = await launchAndLock(5 * HOUR_MS);
    app.relay.putRegistration.mockRejectedValue(new TypeError("Network request failed"));
    await app.showScreen("app");
    await app.advance(SECOND_MS);
    expect(app.getSession().activity?.id).toBe(firstId);
  });
});
