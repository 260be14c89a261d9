import { pino } from "pino";
import { createSigningKey } from "@/dev/server/apns/createTestCredentials";
import { startFakeApnsServer } from "@/dev/server/apns/startFakeApnsServer";
import { createToken } from "@/relay/__tests__/support/fixtures";
import { waitUntil } from "@/relay/__tests__/support/waitUntil";
import { createApnsClient } from "@/relay/apns/createApnsClient";
import { createCounters } from "@/relay/runtime/createCounters";

let nowMs = 0;
let server = null;
let client = null;
let exchanges = [];

const clock = { getNowMs: () => nowMs };

function createClient(config) {
  const logger = pino({ level: "silent" });
  return createApnsClient({ clock, logger, counters: createCounters() }, config);
}

function sendPush(overrides = {}) {
  return client.sendPush({
    environment: "production",
    token: createToken(),
    pushType: "alert",
    priority: 10,
    expiresAt: 0,
    payload: { aps: { alert: "text" } },
    ...overrides,
  });
}

function refuseFirst(count, refusal) {
  server.setRefusal(() => (exchanges.length < count ? refusal : undefined));
}

function getJwts() {
  return exchanges.map(({ headers }) => headers.authorization);
}

beforeEach(async () => {
  nowMs = 1_000_000;
  exchanges = [];
  server = await startFakeApnsServer({ clock });
  server.exchanges$.subscribe((exchange) => exchanges.push(exchange));
  client = createClient(server.config);
});
afterEach(async () => {
  await client.close();
  await server.close();
});

it("signs with the key of the push's environment", async () => {
  await sendPush({ environment: "sandbox" });
  await sendPush({ environment: "production" });

  const keyIds = getJwts().map((jwt) => JSON.parse(atob(jwt.split(/[ .]/)[1])).kid);
  expect(keyIds).toEqual(["SANDBOXKEY", "PRODUCTKEY"]);
});

it.each([
  [400, "BadDeviceToken", "badToken", "ok"],
  [400, "DeviceTokenNotForTopic", "badToken", "ok"],
  [400, "BadTopic", "rejected", "ok"],
  [400, "IdleTimeout", "unavailable", "unavailable"],
  [403, "InvalidProviderToken", "unavailable", "misconfigured"],
  [403, "BadEnvironmentKeyInToken", "unavailable", "misconfigured"],
  [403, "UnrelatedKeyIdInToken", "unavailable", "unavailable"],
  [404, "BadPath", "rejected", "ok"],
  [405, "MethodNotAllowed", "rejected", "ok"],
  [410, "ExpiredToken", "unregistered", "ok"],
  [413, "PayloadTooLarge", "rejected", "ok"],
  [429, "TooManyRequests", "throttled", "ok"],
  [429, "TooManyProviderTokenUpdates", "unavailable", "ok"],
  [500, "InternalServerError", "unavailable", "ok"],
  [503, "ServiceUnavailable", "unavailable", "ok"],
  [503, "Shutdown", "unavailable", "unavailable"],
])("takes one %i %s as %s, with status %s", async (status, reason, type, expectedStatus) => {
  refuseFirst(1, { status, reason });

  expect(await sendPush()).toMatchObject({ type });
  expect(exchanges).toHaveLength(1);
  expect(client.getStatusByEnvironment().production).toBe(expectedStatus);
});

it("reports since when an unregistered token is invalid", async () => {
  const token = createToken();
  server.unregisterToken(token);
  nowMs += 5000;

  expect(await sendPush({ token })).toEqual({ type: "unregistered", invalidSince: 1_000_000 });
});

it("retries once with a new JWT when the old one has expired", async () => {
  refuseFirst(1, { status: 403, reason: "ExpiredProviderToken" });

  expect(await sendPush()).toEqual({ type: "accepted" });
  expect(new Set(getJwts()).size).toBe(2);
});

it("suspends sending when a new JWT is expired too", async () => {
  refuseFirst(100, { status: 403, reason: "ExpiredProviderToken" });
  await sendPush();
  await sendPush();

  expect(exchanges).toHaveLength(2);
});

it("keeps its JWT after TooManyProviderTokenUpdates", async () => {
  refuseFirst(10, { status: 429, reason: "TooManyProviderTokenUpdates" });
  for (let count = 0; count <= 10; count += 1) await sendPush();

  expect(getJwts()).toEqual(Array(11).fill(getJwts()[0]));
});

it("keeps serving one environment when the key of the other is wrong", async () => {
  const { endpoints } = server.config;
  const sandbox = { ...endpoints.sandbox, privateKey: createSigningKey("OTHER").privateKey };
  await client.close();
  client = createClient({ ...server.config, endpoints: { ...endpoints, sandbox } });
  await sendPush({ environment: "sandbox" });

  expect(await sendPush()).toEqual({ type: "accepted" });
  expect(client.getStatusByEnvironment()).toEqual({ sandbox: "misconfigured", production: "ok" });
});

it("pauses after five consecutive server errors and then recovers", async () => {
  refuseFirst(5, { status: 503, reason: "ServiceUnavailable" });
  for (let count = 0; count < 10; count += 1) await sendPush();
  expect(exchanges).toHaveLength(5);

  nowMs += 1000;
  expect(await sendPush()).toEqual({ type: "accepted" });
  expect(client.getStatusByEnvironment().production).toBe("ok");
});

it("reconnects after GOAWAY", async () => {
  await sendPush();
  server.sendGoaway();
  await waitUntil(async () => (await sendPush()).type === "accepted");

  expect(await sendPush()).toEqual({ type: "accepted" });
});

it("reports a dropped connection as unavailable", async () => {
  await sendPush();
  server.setFault("offline");

  expect([await sendPush(), await sendPush()]).toEqual(Array(2).fill({ type: "unavailable" }));
});

it("drops the queued pushes whose deadline passes while 50 are in flight", async () => {
  const sends = Array.from({ length: 80 }, () => sendPush({ sendDeadlineAt: nowMs + 3000 }));
  server.exchanges$.subscribe(() => {
    nowMs += 3001;
  });
  await Promise.all(sends);

  expect(exchanges).toHaveLength(50);
});
