import { getAlertRuleKey } from "@/core/alerts/alertRule";
import type { RegistrationResponse } from "@/core/island/registration";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { RelayStatusError } from "@/services/relayClient";
import { prepareIslandForReset } from "../prepareIslandForReset";
import { buildResponse, launchApp } from "./support/launchApp";

const NETWORK_ERROR = new TypeError("Network request failed");
const PUSH_TOKEN = "ab".repeat(32);
const RULE_ID = "3f0c1f0e-7a53-4c52-9a55-0d6f1f1c2b11";
const RULE_CONDITION = { tickerId: "crypto:BTC", thresholdPct: 1, windowMin: 5 };

type App = Awaited<ReturnType<typeof launchApp>>;

async function launchWithRule() {
  const app = await launchApp();
  app.stores.notifications.setState({ permission: "granted", pushToken: PUSH_TOKEN });
  app.stores.alertRules.saveRule(RULE_ID, RULE_CONDITION);
  await app.settle();
  return app;
}

/** Leaves the next request unanswered until the returned function is called. */
function holdNextRequest(app: App) {
  let resolveRequest = (_response: RegistrationResponse) => {};
  app.relay.putRegistration.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveRequest = resolve;
    }),
  );
  return async () => {
    resolveRequest(buildResponse());
    await app.settle();
  };
}

async function setRotation(app: App, rotateSec: 3 | 5 | 10) {
  app.stores.islandSettings.updateSettings({ rotateSec });
  await app.settle();
}

describe("when to register", () => {
  test("sends nothing while the relay has no work", async () => {
    const app = await launchApp();
    await setRotation(app, 3);
    await app.advance(MINUTE_MS);
    expect(app.getRequests()).toEqual([]);
  });

  test("sends nothing more while nothing changes", async () => {
    const app = await launchWithRule();
    await app.advance(HOUR_MS);
    expect(app.getRequests()).toHaveLength(1);
  });

  test("tells the relay once that it no longer has work", async () => {
    const app = await launchWithRule();
    app.stores.alertRules.setRuleEnabled(RULE_ID, false);
    await app.settle();
    await setRotation(app, 3);
    expect(app.getRequests().map(({ alerts }) => alerts.length)).toEqual([1, 0]);
  });

  test("registers again on every foreground", async () => {
    const app = await launchWithRule();
    await app.showScreen("lock");
    await app.showScreen("app");
    expect(app.getRequests()).toHaveLength(2);
  });

  test("keeps the deviceId and raises the revision across a relaunch", async () => {
    const app = await launchWithRule();
    const relaunched = await launchApp(app.phone);
    const deviceId = app.getLastRequest()?.deviceId;
    expect(relaunched.getLastRequest()).toMatchObject({ deviceId, revision: 2 });
  });

  test("registers a changed time-zone offset", async () => {
    const app = await launchWithRule();
    app.phone.state.setState({ tzOffsetMin: 330 });
    await app.advance(SECOND_MS);
    expect(app.getLastRequest()?.tzOffsetMin).toBe(330);
  });

  test("registers the island's tickers in their new order", async () => {
    const app = await launchApp();
    await app.start();
    app.stores.watchlist.moveItem(0, 1);
    await app.settle();
    expect(app.getLastRequest()?.symbols).toEqual(["mkt:AAPL", "crypto:BTC"]);
  });

  test("keeps one request in flight, and then sends only the latest state", async () => {
    const app = await launchWithRule();
    const answerRequest = holdNextRequest(app);
    await setRotation(app, 3);
    await setRotation(app, 10);
    await setRotation(app, 5);
    expect(app.getRequests()).toHaveLength(2);

    await answerRequest();
    expect(app.getRequests().map(({ islandSettings }) => islandSettings.rotateSec)).toEqual([
      10, 3, 5,
    ]);
  });

  test("records when the relay last fired a rule", async () => {
    const app = await launchWithRule();
    const lastFiredAtByRule = { [getAlertRuleKey("crypto:BTC", 1, 5)]: 1234 };
    app.relay.putRegistration.mockResolvedValue(buildResponse({ lastFiredAtByRule }));
    await setRotation(app, 3);
    expect(app.stores.alertRules.getState().rules[0]?.lastFiredAt).toBe(1234);
  });
});

describe("failures", () => {
  test("asks again instead of trusting an answer from before a suspension", async () => {
    const app = await launchApp();
    await app.start();
    const answerRequest = holdNextRequest(app);
    await setRotation(app, 3);
    await app.showScreen("lock");
    await app.liveActivity.dismissActivities();
    await app.advance(HOUR_MS);
    app.relay.putRegistration.mockResolvedValue(
      buildResponse({ islandState: "paused_limit", freeSecondsLeft: 0 }),
    );
    await app.showScreen("app");
    await answerRequest();
    expect(app.getSession()).toMatchObject({ state: "paused_limit", isPaywallDue: true });
  });

  test("doubles the delay between retries", async () => {
    const app = await launchWithRule();
    const startMs = app.phone.clock.getNowMs();
    const attemptSeconds: number[] = [];
    app.relay.putRegistration.mockImplementation(async () => {
      attemptSeconds.push((app.phone.clock.getNowMs() - startMs) / SECOND_MS);
      throw NETWORK_ERROR;
    });
    await setRotation(app, 3);
    for (let second = 0; second < 16; second++) await app.advance(SECOND_MS);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15]);
  });

  test("delivers a Stop made offline when the connection returns", async () => {
    const app = await launchApp();
    await app.start();
    app.phone.state.setState({ isAirplaneMode: true });
    app.relay.putRegistration.mockRejectedValueOnce(NETWORK_ERROR);
    app.stores.islandSession.dispatchEvent({ type: "stopped" });
    await app.settle();
    app.relay.putRegistration.mockClear();

    app.phone.state.setState({ isAirplaneMode: false });
    await app.settle();
    expect(app.getRequests().map(({ activityId }) => activityId)).toEqual([undefined]);
  });

  test("waits for Retry-After following a 429, and then sends the change", async () => {
    const app = await launchWithRule();
    app.relay.putRegistration.mockRejectedValueOnce(new RelayStatusError(429, 30 * SECOND_MS));
    await setRotation(app, 3);
    await app.advance(29 * SECOND_MS);
    expect(app.getRequests()).toHaveLength(2);

    await app.advance(SECOND_MS);
    expect(app.getRequests()[2]?.islandSettings.rotateSec).toBe(3);
  });

  test("a refusal restores the last good settings and shows a toast", async () => {
    const app = await launchWithRule();
    await setRotation(app, 5);
    app.relay.putRegistration.mockRejectedValueOnce(new RelayStatusError(400));
    await setRotation(app, 3);
    expect(app.stores.islandSettings.getState().rotateSec).toBe(5);
    expect(app.stores.toast.getState().message?.tone).toBe("error");
  });

  test("does not repeat a refused request", async () => {
    const app = await launchWithRule();
    app.relay.putRegistration.mockRejectedValue(new RelayStatusError(400));
    await setRotation(app, 3);
    app.relay.putRegistration.mockClear();
    await app.advance(HOUR_MS);
    expect(app.getRequests()).toEqual([]);
  });

  test("a refused start stops the island but keeps settings chosen before it", async () => {
    const app = await launchApp();
    await setRotation(app, 3);
    app.relay.putRegistration.mockRejectedValue(new RelayStatusError(403));
    await app.start();
    expect(app.getSession().state).toBe("idle");
    expect(app.stores.islandSettings.getState().rotateSec).toBe(3);
  });
});

describe("Reset all data", () => {
  async function resetData(app: App) {
    prepareIslandForReset(app);
    await app.persistence.resetStores();
    await app.settle();
  }

  test("deletes the registration after the request in flight has settled", async () => {
    const app = await launchWithRule();
    const answerRequest = holdNextRequest(app);
    await setRotation(app, 3);
    await resetData(app);
    expect(app.relay.deleteRegistration).not.toHaveBeenCalled();

    await answerRequest();
    expect(app.relay.deleteRegistration.mock.calls).toEqual([[app.getLastRequest()?.deviceId]]);
  });

  test("retries the deletion after a relaunch, until it succeeds", async () => {
    const app = await launchWithRule();
    app.relay.deleteRegistration.mockRejectedValue(NETWORK_ERROR);
    await resetData(app);
    const relaunched = await launchApp(app.phone);
    await relaunched.advance(HOUR_MS);
    const deviceId = app.getLastRequest()?.deviceId;
    expect(relaunched.relay.deleteRegistration.mock.calls).toEqual([[deviceId]]);
  });

  test("registers under a new deviceId afterwards", async () => {
    const app = await launchWithRule();
    await resetData(app);
    app.stores.alertRules.saveRule(RULE_ID, RULE_CONDITION);
    await app.settle();
    expect(new Set(app.getRequests().map(({ deviceId }) => deviceId)).size).toBe(2);
  });

  test("ends the island without refilling today's free minutes", async () => {
    const app = await launchApp();
    await app.start();
    await app.advance(MINUTE_MS);
    await resetData(app);
    await app.advance(MINUTE_MS);
    expect(app.liveActivity.listActivities()).toEqual([]);
    expect(app.getSecondsLeft()).toBe(240);
  });
});
