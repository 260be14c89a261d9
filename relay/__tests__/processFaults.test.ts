import {
  BTC,
  BTC_RULE,
  buildIslandRegistration,
  buildRegistration,
  ETH,
  getProps,
} from "./support/fixtures";
import { setUpEnvironment } from "./support/setUpEnvironment";
import { setUpRelayProcesses } from "./support/setUpRelayProcesses";
import { startDatabaseProxy } from "./support/startDatabaseProxy";
import { getHealth, putRegistration, register } from "./support/startTestEnvironment";
import { waitUntil } from "./support/waitUntil";

const startRelayProcess = setUpRelayProcesses();
const environment = setUpEnvironment();

async function startIsland(relay, overrides) {
  const registration = buildIslandRegistration(overrides);
  await register(relay, registration);
  await environment.waitForPush(registration.activityToken, 1);
  return registration;
}

/** The relay has stored that APNs accepted every first push. */
async function waitForConfirmedTokens() {
  const statement = "SELECT FROM registrations WHERE island_session ? 'probe'";
  await waitUntil(async () => (await environment.query(statement)).length === 0);
}

describe("a relay that is killed", () => {
  it("resumes its islands after a restart, with no extra free time", async () => {
    const relay = await startRelayProcess(environment);
    const device = await startIsland(relay, { isPro: false, freeSecondsLeft: 300 });
    await relay.sendSignal("SIGKILL");
    environment.clock.advance(100_000);
    const restartedRelay = await startRelayProcess(environment);

    const push = await environment.waitForPush(device.activityToken, 2);
    expect(getProps(push).featured).toMatchObject({ symbol: "ETH", status: "live" });
    expect((await register(restartedRelay, device)).freeSecondsLeft).toBeLessThanOrEqual(200);
  });

  it("does not repeat an alert after a restart", async () => {
    environment.stepPrice(BTC, 80_000, 82_000);
    const relay = await startRelayProcess(environment);
    const device = buildRegistration({ alerts: [BTC_RULE] });
    await register(relay, device);
    await environment.waitForPush(device.pushToken, 1);
    await environment.waitForEmptyOutboxes();
    await relay.sendSignal("SIGKILL");
    await environment.waitForAlertEvaluation(await startRelayProcess(environment));

    expect(environment.getPushes(device.pushToken)).toHaveLength(1);
  });
});

describe("two relays on one database", () => {
  function startTwoRelays() {
    return Promise.all([startRelayProcess(environment), startRelayProcess(environment)]);
  }

  it("send each update and each alert once", async () => {
    environment.stepPrice(BTC, 80_000, 82_000);
    const relays = await startTwoRelays();
    const devices = await Promise.all(
      Array.from({ length: 40 }, (_, i) => startIsland(relays[i % 2], { alerts: [BTC_RULE] })),
    );
    await Promise.all(devices.map(({ pushToken }) => environment.waitForPush(pushToken, 1)));
    environment.clock.advance(10_000);
    await Promise.all(devices.map((device) => environment.waitForPush(device.activityToken, 2)));
    await Promise.all(relays.map((relay) => relay.sendSignal("SIGTERM")));

    for (const { activityToken, pushToken } of devices) {
      const [first, second] = environment.getExchanges(activityToken).map(({ push }) => push);
      const intervalSec = second.payload.aps.timestamp - first.payload.aps.timestamp;
      expect(intervalSec).toBeGreaterThanOrEqual(9);
      expect(environment.getExchanges(pushToken)).toHaveLength(1);
    }
  });

  it("continue an island when the one that started it dies", async () => {
    const firstRelay = await startRelayProcess(environment);
    const { activityToken } = await startIsland(firstRelay, { symbols: [BTC, ETH] });
    await startRelayProcess(environment);
    await firstRelay.sendSignal("SIGKILL");

    const push = await environment.advanceToNextPush(activityToken);
    expect(getProps(push).tickers).toMatchObject([{ status: "live" }, { status: "live" }]);
  });
});

describe("a PostgreSQL restart", () => {
  let proxy = null;
  let relay = null;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(environment.config.databaseUrl);
    relay = await startRelayProcess(environment, { DATABASE_URL: proxy.url });
  });
  afterEach(() => proxy.close());

  async function stopDatabase() {
    await environment.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()`);
    proxy.setAvailable(false);
    await waitUntil(() => relay.findLogEntry("loop failed"));
  }

  it("fails registrations and the health check with 503 meanwhile", async () => {
    await stopDatabase();

    expect((await putRegistration(relay, buildRegistration())).status).toBe(503);
    expect(await getHealth(relay)).toMatchObject({ statusCode: 503, database: "unavailable" });
  });

  it("is followed by pushes again", async () => {
    const { activityToken } = await startIsland(relay);
    await waitForConfirmedTokens();
    await stopDatabase();
    proxy.setAvailable(true);
    await environment.advanceToNextPush(activityToken);

    expect(await getHealth(relay)).toMatchObject({ statusCode: 200, status: "ok" });
  });
});

it("finishes a push in flight on SIGTERM and exits with code 0", async () => {
  const relay = await startRelayProcess(environment);
  environment.apns.setFault("slow");
  const { activityToken } = buildIslandRegistration();
  await register(relay, buildIslandRegistration({ activityToken }));
  const statement = "SELECT FROM registrations WHERE island_session ->> 'lastTimestampSec' <> '0'";
  await waitUntil(async () => (await environment.query(statement)).length === 1);

  expect(await relay.sendSignal("SIGTERM")).toBe(0);
  expect(environment.getPushes(activityToken)).toHaveLength(1);
});
