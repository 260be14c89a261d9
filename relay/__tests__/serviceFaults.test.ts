import { MAX_PENDING_PUSHES } from "@/relay/island/startIslandScheduler";
import { AAPL, BTC, buildIslandRegistration, getProps } from "./support/fixtures";
import { setUpEnvironment } from "./support/setUpEnvironment";
import { setUpRelayProcesses } from "./support/setUpRelayProcesses";
import { getHealth, register } from "./support/startTestEnvironment";
import { waitUntil } from "./support/waitUntil";

const startRelayProcess = setUpRelayProcesses();
const environment = setUpEnvironment();

let relay = null;
let token = "";

beforeEach(async () => {
  relay = await startRelayProcess(environment);
  const registration = buildIslandRegistration({ symbols: [BTC, AAPL] });
  token = registration.activityToken;
  await register(relay, registration);
  await environment.waitForPush(token, 1);
});

describe("APNs", () => {
  it.each([
    [429, "TooManyRequests"],
    [503, "ServiceUnavailable"],
  ])("answers %i: the update is dropped and a newer one follows", async (status, reason) => {
    environment.apns.setRefusal(() => ({ status, reason }));
    environment.clock.advance(10_000);
    const refused = await waitUntil(() => environment.getExchanges(token)[1]);
    environment.apns.setRefusal();
    // The relay has recorded the failure once it has rewound the rotation.
    const statement = "SELECT FROM registrations WHERE island_session #> '{position,index}' = '0'";
    await waitUntil(async () => (await environment.query(statement)).length === 1);

    const push = await environment.advanceToNextPush(token, 15_000);
    expect(push.payload.aps.timestamp).toBeGreaterThan(refused.push.payload.aps.timestamp + 10);
  });

  it("sends GOAWAY: updates continue on a new connection", async () => {
    environment.apns.sendGoaway();
    await environment.advanceToNextPush(token);

    expect(await getHealth(relay)).toMatchObject({ status: "ok" });
  });

  it("is slow: due islands wait in the database and queued prices are dropped", async () => {
    environment.apns.setFault("slow");
    await environment.query(`
      INSERT INTO registrations
      SELECT (jsonb_populate_record(original, jsonb_build_object(
        'device_id', gen_random_uuid(),
        'next_push_at', 0,
        'island_session', island_session || jsonb_build_object(
          'token', md5(number::text), 'nextRotationAt', 0, 'lastTimestampSec', 0)))).*
      FROM registrations original, generate_series(1, ${3 * MAX_PENDING_PUSHES}) number`);
    const statement = "SELECT FROM registrations WHERE next_push_at = 0";
    await waitUntil(
      async () => (await environment.query(statement)).length <= 2 * MAX_PENDING_PUSHES,
    );
    await relay.sendSignal("SIGTERM");

    const { counters } = relay.findLogEntry("counters");
    expect(counters["apns.dropped"]).toBeGreaterThan(0);
    expect((await environment.query(statement)).length).toBeGreaterThanOrEqual(MAX_PENDING_PUSHES);
  });

  it("refuses the key: the health check fails and the token is kept", async () => {
    environment.apns.setRefusal(() => ({ status: 403, reason: "InvalidProviderToken" }));
    environment.clock.advance(10_000);
    await waitUntil(async () => (await getHealth(relay)).statusCode === 503);
    environment.apns.setRefusal();

    expect(await environment.advanceToNextPush(token, 60_000)).toMatchObject({ token });
  });
});

describe("a failing provider", () => {
  function waitForStatuses(expectedStatuses) {
    return waitUntil(async () => {
      const { tickers } = getProps(await environment.advanceToNextPush(token, 31_000));
      return tickers.every(({ status }, index) => status === expectedStatuses[index]);
    });
  }

  it.each(["refusing", "malformed"])("dims only its own tickers while it is %s", async (fault) => {
    environment.yahoo.setFault(fault);
    await waitForStatuses(["live", "stale"]);

    expect(await getHealth(relay)).toMatchObject({
      statusCode: 200,
      status: "degraded",
      providers: { market: "unavailable" },
    });
  });

  it("is reconnected after its socket has gone silent", async () => {
    environment.coinbase.setFault("silent");
    await waitForStatuses(["stale", "live"]);
    environment.coinbase.setFault("none");
    await waitForStatuses(["live", "live"]);

    expect(environment.coinbase.getConnectionCount()).toBeGreaterThan(1);
  });
});
