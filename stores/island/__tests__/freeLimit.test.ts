import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { createTestPhone } from "@/dev/testing/createTestRuntime";
import { getLocalTime } from "../freeTime";
import { startIsland } from "../startIsland";
import { buildResponse, launchApp } from "./support/launchApp";

const NETWORK_ERROR = new TypeError("Network request failed");

/** Tests run in America/New_York. */
function launchAt(isoTime: string) {
  const phone = createTestPhone();
  phone.advanceClock(Date.parse(isoTime) - phone.clock.getNowMs());
  return launchApp(phone);
}

async function launchAndDismissAfterOneMinute() {
  const app = await launchApp();
  await app.start();
  await app.showScreen("lock");
  await app.advance(MINUTE_MS);
  await app.liveActivity.dismissActivities();
  await app.advance(HOUR_MS);
  return app;
}

describe("counting", () => {
  test("counts running time only, and reports the rest at the next start", async () => {
    const app = await launchApp();
    await app.start();
    await app.advance(MINUTE_MS);
    app.stores.islandSession.dispatchEvent({ type: "stopped" });
    await app.advance(HOUR_MS);
    await app.start();
    expect(app.getLastRequest()?.freeSecondsLeft).toBe(240);
  });

  test("counts the time during which the app was killed", async () => {
    const app = await launchApp();
    await app.start();
    app.phone.advanceClock(2 * MINUTE_MS);
    expect((await launchApp(app.phone)).getSecondsLeft()).toBe(180);
  });

  test("keeps its own count after Stop", async () => {
    const app = await launchApp();
    await app.start();
    app.relay.putRegistration.mockResolvedValue(
      buildResponse({ islandState: "idle", freeSecondsLeft: 5 }),
    );
    app.stores.islandSession.dispatchEvent({ type: "stopped" });
    await app.settle();
    expect(app.getSecondsLeft()).toBe(300);
  });

  test("adopts the relay's count for an activity that was dismissed", async () => {
    const app = await launchAndDismissAfterOneMinute();
    app.relay.putRegistration.mockResolvedValue(
      buildResponse({ islandState: "ended", freeSecondsLeft: 240 }),
    );
    await app.showScreen("app");
    expect(app.getSecondsLeft()).toBe(240);
    expect(app.getSession()).toMatchObject({ state: "ended", isPaywallDue: false });
  });

  test("uses the elapsed time while the relay is unreachable", async () => {
    const app = await launchAndDismissAfterOneMinute();
    app.relay.putRegistration.mockRejectedValue(NETWORK_ERROR);
    await app.showScreen("app");
    expect(app.getSecondsLeft()).toBe(0);
    expect(app.getSession().state).toBe("paused_limit");
  });

  test("returns the unused time when the relay answers at last", async () => {
    const app = await launchAndDismissAfterOneMinute();
    app.relay.putRegistration
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockResolvedValue(buildResponse({ islandState: "ended", freeSecondsLeft: 240 }));
    await app.showScreen("app");
    await app.advance(SECOND_MS);
    expect(app.getSecondsLeft()).toBe(240);
  });
});

describe("at the limit", () => {
  test("ends the activity without the relay's help", async () => {
    const app = await launchApp();
    app.relay.putRegistration.mockRejectedValue(NETWORK_ERROR);
    await app.start();
    await app.advance(5 * MINUTE_MS);
    expect(app.getSession()).toMatchObject({ state: "paused_limit", isPaywallDue: true });
    expect(app.liveActivity.listActivities()).toEqual([]);
  });

  test("refuses another start", async () => {
    const app = await launchApp();
    await app.start();
    await app.advance(5 * MINUTE_MS);
    expect(startIsland(app)).toBe("limitReached");
  });

  test("owes no Paywall when the app is next opened on a later day", async () => {
    const app = await launchAt("2027-01-13T23:00:00-05:00");
    await app.start();
    await app.showScreen("lock");
    await app.advance(2 * HOUR_MS);
    await app.showScreen("app");
    expect(app.getSession()).toMatchObject({ state: "idle", isPaywallDue: false });
  });
});

describe("local midnight", () => {
  test("resets the count during a run", async () => {
    const app = await launchAt("2027-01-13T23:57:00-05:00");
    await app.start();
    await app.advance(6 * MINUTE_MS);
    expect(app.getSession().state).toBe("running");
    expect(app.getSecondsLeft()).toBe(120);
  });

  test("resets the free minutes once in the night that daylight saving starts", async () => {
    const app = await launchAt("2027-03-13T23:30:00-05:00");
    const secondsLeftByHour = [];
    for (let hour = 0; hour < 6; hour++) {
      app.stores.freeUsage.setSecondsLeft(0, getLocalTime(app));
      await app.advance(HOUR_MS);
      secondsLeftByHour.push(app.getSecondsLeft());
    }
    expect(getLocalTime(app).tzOffsetMin).toBe(-240);
    expect(secondsLeftByHour).toEqual([300, 0, 0, 0, 0, 0]);
  });
});

describe("Pro", () => {
  test("becoming Pro during a run removes the limit", async () => {
    const app = await launchApp();
    await app.start();
    app.setPro(true);
    await app.advance(HOUR_MS);
    expect(app.getSession().state).toBe("running");
    expect(app.getLastRequest()).toMatchObject({ isPro: true, freeSecondsLeft: undefined });
  });

  test("ceasing to be Pro during a run starts the count at that moment", async () => {
    const app = await launchApp();
    app.setPro(true);
    await app.start();
    await app.advance(HOUR_MS);
    app.setPro(false);
    await app.advance(MINUTE_MS);
    expect(app.getSecondsLeft()).toBe(240);
  });

  test("becoming Pro lifts a limit that was reached", async () => {
    const app = await launchApp();
    await app.start();
    await app.advance(5 * MINUTE_MS);
    app.setPro(true);
    expect(startIsland(app)).toBe("started");
  });
});
