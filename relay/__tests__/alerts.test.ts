import { MINUTE_MS } from "@/core/time/clock";
import { AAPL, BTC, BTC_RULE, buildRegistration, ETH } from "./support/fixtures";
import { setUpEnvironment } from "./support/setUpEnvironment";
import { register } from "./support/startTestEnvironment";
import { waitUntil } from "./support/waitUntil";

const environment = setUpEnvironment();

async function registerRule(relay, rule) {
  const registration = buildRegistration({ alerts: [rule] });
  await register(relay, registration);
  return registration;
}

it("names ETH, −3.50%, 15 min and $1,930.00 for a fall from 2000 to 1930", async () => {
  environment.stepPrice(ETH, 2000, 1930);
  const rule = { symbol: ETH, thresholdPct: 3, windowMin: 15 };
  const { pushToken } = await registerRule(await environment.startRelay(), rule);

  expect(await environment.waitForPush(pushToken, 1)).toMatchObject({
    pushType: "alert",
    priority: 10,
    payload: {
      aps: {
        alert: { title: "ETH −3.50% in 15 min", body: "Now $1,930.00, down from $2,000.00." },
        "interruption-level": "time-sensitive",
        "thread-id": ETH,
      },
      body: { type: "alert", tickerId: ETH },
    },
  });
});

it("notifies once for a 1.2% jump when the app registers again 2 min later", async () => {
  environment.stepPrice(BTC, 80_000, 80_960);
  const relay = await environment.startRelay();
  const registration = await registerRule(relay, BTC_RULE);
  await environment.waitForPush(registration.pushToken, 1);

  environment.clock.advance(2 * MINUTE_MS);
  await register(relay, { ...registration, revision: 2, alerts: [] });
  const response = await register(relay, { ...registration, revision: 3 });
  await environment.waitForAlertEvaluation(relay);

  expect(environment.getPushes(registration.pushToken)).toHaveLength(1);
  expect(Object.keys(response.lastFiredAtByRule)).toEqual(["crypto:BTC|1|5"]);
});

it("fires a 240-minute rule from backfilled candles right after a start", async () => {
  environment.stepPrice(BTC, 80_000, 84_000);
  environment.clock.advance(235 * MINUTE_MS);
  const rule = { symbol: BTC, thresholdPct: 5, windowMin: 240 };
  const { pushToken } = await registerRule(await environment.startRelay(), rule);

  const { payload } = await environment.waitForPush(pushToken, 1);
  expect(payload.aps.alert.title).toBe("BTC +5.00% in 240 min");
});

it("retries a failed send with the same collapse id", async () => {
  environment.stepPrice(BTC, 80_000, 82_000);
  environment.apns.setRefusal(() =>
    environment.exchanges.length === 0 ? { status: 500, reason: "InternalServerError" } : undefined,
  );
  const { pushToken } = await registerRule(await environment.startRelay(), BTC_RULE);
  await environment.waitForPush(pushToken, 1);
  await environment.waitForEmptyOutboxes();

  const [first, second, ...others] = environment.getExchanges(pushToken);
  expect([first.status, second.status, others]).toEqual([500, 200, []]);
  expect(second.push.collapseId).toBe(first.push.collapseId);
});

it("does not fire on a stale price", async () => {
  environment.stepPrice(AAPL, 300, 330);
  environment.market.setMarketOpen(AAPL, true);
  environment.market.movePrice(BTC, 5);
  const relay = await environment.startRelay();
  const witness = await registerRule(relay, { ...BTC_RULE, symbol: AAPL });
  await environment.waitForPush(witness.pushToken, 1);

  environment.yahoo.setFault("offline");
  environment.clock.advance(MINUTE_MS);
  const { pushToken } = await registerRule(relay, { ...BTC_RULE, symbol: AAPL });
  await environment.waitForAlertEvaluation(relay);

  expect(environment.getPushes(pushToken)).toEqual([]);
});

it("sends a bad token one push, however many of its rules fire", async () => {
  environment.stepPrice(BTC, 80_000, 82_000);
  environment.apns.setRefusal(() => ({ status: 400, reason: "BadDeviceToken" }));
  const alerts = [5, 15, 60].map((windowMin) => ({ ...BTC_RULE, windowMin }));
  await register(await environment.startRelay(), buildRegistration({ alerts }));
  const statement = "SELECT FROM registrations WHERE push_token IS NULL";
  await waitUntil(async () => (await environment.query(statement)).length === 1);

  expect(environment.exchanges).toHaveLength(1);
});
