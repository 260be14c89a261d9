import fc from "fast-check";
import { registrationResponseSchema, registrationSchema } from "@/core/island/registration";
import { DAY_MS } from "@/core/time/clock";
import {
  AAPL,
  BTC,
  BTC_RULE,
  buildIslandRegistration,
  buildRegistration,
} from "./support/fixtures";
import { setUpEnvironment } from "./support/setUpEnvironment";
import { getHealth, putRegistration, register } from "./support/startTestEnvironment";
import { waitUntil } from "./support/waitUntil";

const environment = setUpEnvironment();

const readRows = () => environment.query("TABLE registrations");

function deleteRegistration(relay, deviceId) {
  return fetch(`${relay.url}/registration/${encodeURIComponent(deviceId)}`, { method: "DELETE" });
}

describe("PUT /registration", () => {
  it("answers a new device with the idle state", async () => {
    expect(await register(await environment.startRelay(), buildRegistration())).toEqual({
      islandState: "idle",
      freeSecondsLeft: null,
      lastFiredAtByRule: {},
    });
  });

  it("ignores a lower revision", async () => {
    const relay = await environment.startRelay();
    const device = buildIslandRegistration({ revision: 5 });
    await register(relay, device);

    const outdated = { ...device, revision: 4, activityId: undefined };
    expect((await register(relay, outdated)).islandState).toBe("running");
  });

  it("keeps the highest revision of concurrent first registrations", async () => {
    const relay = await environment.startRelay();
    const device = buildRegistration();
    await Promise.all([3, 9, 1, 7, 5].map((revision) => register(relay, { ...device, revision })));

    expect(await readRows()).toMatchObject([{ revision: "9" }]);
  });

  it("takes a token away from the device id of an earlier install", async () => {
    const relay = await environment.startRelay();
    const earlier = buildRegistration();
    await register(relay, earlier);
    await register(relay, buildRegistration({ pushToken: earlier.pushToken }));

    const rows = await readRows();
    expect(rows.find((row) => row.device_id === earlier.deviceId).push_token).toBeNull();
  });

  it.each([
    ["deviceId", { deviceId: "1" }],
    ["symbols", { symbols: Array(7).fill(BTC) }],
    ["symbols.1", { symbols: [BTC, "https://localhost/"] }],
    ["alerts.0.windowMin", { alerts: [{ ...BTC_RULE, windowMin: 0 }] }],
    ["islandSettings.rotateSec", { islandSettings: { rotateSec: 1 } }],
    ["holdings", { holdings: [] }],
  ])("names the invalid field %s", async (field, overrides) => {
    const relay = await environment.startRelay();
    const response = await putRegistration(relay, buildRegistration(overrides));

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ field, error: expect.stringContaining(field) });
  });

  it("refuses an APNs environment for which it has no key", async () => {
    const { apns } = environment.config;
    const endpoints = { production: apns.endpoints.production };
    const relay = await environment.startRelay({ apns: { ...apns, endpoints } });
    const response = await putRegistration(relay, buildRegistration());

    expect(await response.json()).toMatchObject({ field: "apnsEnvironment" });
  });

  it("refuses a body over 32 KB", async () => {
    const response = await putRegistration(await environment.startRelay(), "x".repeat(32 * 1024));

    expect(response.status).toBe(413);
    expect(await response.json()).toEqual({ error: "body exceeds 32768 bytes" });
  });

  it("stores any changed field completely or not at all", async () => {
    const relay = await environment.startRelay();
    const device = buildIslandRegistration({ activityToken: undefined, alerts: [BTC_RULE] });
    await register(relay, device);
    const value = fc.oneof(fc.jsonValue({ stringUnit: "binary" }), fc.integer(), fc.constant([]));
    const field = fc.constantFrom(...Object.keys(device), "freeSecondsLeft");

    await fc.assert(
      fc.asyncProperty(field, value, async (name, newValue) => {
        const body = JSON.parse(JSON.stringify({ ...device, [name]: newValue }));
        const rowsBefore = await readRows();
        const response = await putRegistration(relay, body);
        if (registrationSchema.safeParse(body).success) {
          registrationResponseSchema.parse(await response.json());
        } else {
          expect(response.status).toBe(400);
          expect(await readRows()).toEqual(rowsBefore);
        }
      }),
      { seed: 1, numRuns: 80 },
    );
  });

  it("refuses any bytes with a 4xx and stores nothing", async () => {
    const relay = await environment.startRelay();
    const contentType = fc.constantFrom("application/json", "text/plain", "image/png", ";");
    const body = fc.oneof(fc.uint8Array(), fc.json(), fc.constant('{"__proto__":{}}'));

    await fc.assert(
      fc.asyncProperty(contentType, body, async (type, bytes) => {
        const request = { method: "PUT", headers: { "content-type": type }, body: bytes };
        const response = await fetch(`${relay.url}/registration`, request);
        expect([400, 415]).toContain(response.status);
        expect(await response.json()).toHaveProperty("error");
      }),
      { seed: 1 },
    );
    expect(await readRows()).toEqual([]);
  });
});

describe("DELETE /registration/:deviceId", () => {
  it("deletes the row and is idempotent", async () => {
    const relay = await environment.startRelay();
    const device = buildRegistration();
    await register(relay, device);
    const first = await deleteRegistration(relay, device.deviceId);
    const second = await deleteRegistration(relay, device.deviceId);

    expect([first.status, second.status, await readRows()]).toEqual([204, 204, []]);
  });

  it("refuses any other text with a 4xx", async () => {
    const relay = await environment.startRelay();

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "binary", size: "medium" }), async (text) => {
        const { status } = await deleteRegistration(relay, text);
        expect(Math.floor(status / 100)).toBe(4);
      }),
      { seed: 1 },
    );
  });
});

describe("the rate limit", () => {
  async function getStatuses(relay, forwardedAddresses) {
    const statuses = [];
    for (const address of forwardedAddresses) {
      const headers = { "x-forwarded-for": address };
      statuses.push((await putRegistration(relay, buildRegistration(), headers)).status);
    }
    return statuses;
  }

  it("says when to retry", async () => {
    const relay = await environment.startRelay({ maxRequestsPerMinute: 1 });
    await register(relay, buildRegistration());
    const response = await putRegistration(relay, buildRegistration());

    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await response.json()).error).toMatch(/Rate limit exceeded, retry in/);
  });

  it("refuses new devices beyond the hourly limit and still serves known ones", async () => {
    const relay = await environment.startRelay({ maxNewDevicesPerHour: 1 });
    const known = buildRegistration();
    await register(relay, known);

    expect((await putRegistration(relay, buildRegistration())).status).toBe(429);
    expect((await putRegistration(relay, known)).status).toBe(200);
  });

  it("counts by the address that a trusted proxy appended", async () => {
    const limits = { maxRequestsPerMinute: 1, trustedProxies: ["127.0.0.1"] };
    const addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"];

    expect(await getStatuses(await environment.startRelay(limits), addresses)).toEqual([
      200, 200, 429,
    ]);
  });

  it("ignores X-Forwarded-For without a trusted proxy", async () => {
    const relay = await environment.startRelay({ maxRequestsPerMinute: 1 });

    expect(await getStatuses(relay, ["192.0.2.1", "192.0.2.2"])).toEqual([200, 429]);
  });
});

it("reports the health of the database, APNs and the providers", async () => {
  expect(await getHealth(await environment.startRelay())).toEqual({
    statusCode: 200,
    status: "ok",
    database: "ok",
    apns: { sandbox: "ok", production: "ok" },
    providers: { crypto: "idle", market: "idle" },
  });
});

it("deletes a registration after 90 days without contact", async () => {
  const relay = await environment.startRelay();
  const [inactive, active] = [buildRegistration(), buildRegistration()];
  await register(relay, inactive);
  environment.clock.advance(2 * DAY_MS);
  await register(relay, active);
  environment.clock.advance(89 * DAY_MS);
  await environment.startRelay();
  await waitUntil(async () => (await readRows()).length < 2);

  expect(await readRows()).toMatchObject([{ device_id: active.deviceId }]);
});

it("logs no token, device id, symbol or address, even when requests fail", async () => {
  const relay = await environment.startRelay({ trustedProxies: ["127.0.0.1"] });
  const device = buildIslandRegistration({ symbols: [BTC, AAPL], alerts: [BTC_RULE] });
  const headers = { "x-forwarded-for": "192.0.2.7" };
  environment.apns.setRefusal(() => ({ status: 400, reason: "BadTopic" }));
  await putRegistration(relay, device, headers);
  await waitUntil(() => environment.logLines.length > 0);
  await putRegistration(relay, { ...device, revision: -1 }, headers);
  // PostgreSQL's error for a violated constraint quotes the whole row.
  await environment.query("ALTER TABLE registrations ADD CONSTRAINT test CHECK (revision = 1)");
  await putRegistration(relay, { ...device, revision: 2 }, headers);
  await environment.query("ALTER TABLE registrations DROP CONSTRAINT test");
  await deleteRegistration(relay, device.deviceId);
  await environment.stopRelay(relay);

  const log = environment.logLines.join("");
  const { deviceId, pushToken, activityId, activityToken } = device;
  const secrets = [deviceId, pushToken, activityId, activityToken, "BTC", "AAPL", "192.0.2.7"];
  expect(log).toMatch(/malformed push.*request failed.*counters/s);
  expect([...secrets, "127.0.0.1"].filter((secret) => log.includes(secret))).toEqual([]);
});
