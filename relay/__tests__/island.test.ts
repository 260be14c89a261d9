import {
  AAPL,
  BTC,
  BTC_RULE,
  buildIslandRegistration,
  buildRegistration,
  createToken,
  getProps,
} from "./support/fixtures";
import { setUpEnvironment } from "./support/setUpEnvironment";
import { register } from "./support/startTestEnvironment";
import { waitUntil } from "./support/waitUntil";

const environment = setUpEnvironment();

async function startIsland(overrides) {
  const relay = await environment.startRelay();
  const registration = buildIslandRegistration(overrides);
  await register(relay, registration);
  const token = registration.activityToken;
  return { relay, registration, token, firstPush: await environment.waitForPush(token, 1) };
}

it("pushes the current prices to a new token", async () => {
  environment.market.setPrice(BTC, 84_000);
  const { firstPush, token } = await startIsland({ symbols: [BTC, AAPL] });

  expect(getProps(firstPush)).toMatchObject({
    featured: { symbol: "BTC", price: "$84,000.00" },
    tickers: [
      { symbol: "BTC", status: "live" },
      { symbol: "AAPL", status: "live" },
    ],
  });
  expect(environment.getExchanges(token)[0].headers).toMatchObject({
    "apns-push-type": "liveactivity",
    "apns-topic": "app.skerry.push-type.liveactivity",
    "apns-priority": "5",
    "apns-expiration": "0",
  });
});

it("rotates by one ticker after a jump of the clock, without replaying missed pushes", async () => {
  const { token } = await startIsland({ symbols: [BTC, "crypto:ETH", AAPL] });
  await environment.advanceToNextPush(token, 600_000);
  await environment.advanceToNextPush(token);

  const symbols = environment.getPushes(token).map((push) => getProps(push).featured.symbol);
  expect(symbols).toEqual(["BTC", "ETH", "AAPL"]);
});

it("shows changed settings with the next push", async () => {
  const { relay, registration, token } = await startIsland();
  const islandSettings = { ...registration.islandSettings, pillMode: "change" };
  await register(relay, { ...registration, revision: 2, islandSettings });

  expect(getProps(await environment.advanceToNextPush(token)).pillMode).toBe("change");
});

it("continues on a rotated token", async () => {
  const { relay, registration, token } = await startIsland();
  const activityToken = createToken();
  await register(relay, { ...registration, revision: 2, activityToken });
  await environment.waitForPush(activityToken, 1);
  const oldTokenPushCount = environment.getPushes(token).length;
  await environment.advanceToNextPush(activityToken);

  expect(environment.getPushes(token)).toHaveLength(oldTokenPushCount);
});

it("ends a free island at the limit, also across a relay restart", async () => {
  const { relay, registration, token } = await startIsland({ isPro: false, freeSecondsLeft: 60 });
  await environment.stopRelay(relay);
  environment.clock.advance(60_000);
  const restartedRelay = await environment.startRelay();

  expect(await environment.waitForPush(token, 2)).toMatchObject({
    priority: 10,
    payload: { aps: { event: "end" } },
  });
  expect(await register(restartedRelay, registration)).toMatchObject({
    islandState: "paused_limit",
    freeSecondsLeft: 0,
  });
});

it("keeps about 240 free seconds an hour after a dismissal at 60 s", async () => {
  const { relay, registration, token } = await startIsland({ isPro: false, freeSecondsLeft: 300 });
  const [{ island_session: session }] = await environment.query("TABLE registrations");
  environment.clock.advance(session.startedAt + 60_000 - environment.clock.getNowMs());
  environment.apns.unregisterToken(token);
  environment.clock.advance(3_600_000);

  const response = await waitUntil(async () => {
    const current = await register(relay, registration);
    return current.islandState === "ended" && current;
  });
  expect(response.freeSecondsLeft).toBe(240);
});

it("serves prices while another client watches thousands of invalid symbols", async () => {
  const relay = await environment.startRelay();
  for (let device = 0; device < 30; device += 1) {
    const alerts = Array.from({ length: 100 }, (_, index) => ({
      ...BTC_RULE,
      symbol: `${index % 2 === 0 ? "mkt" : "crypto"}:INVALID${device}X${index}`,
    }));
    await register(relay, buildRegistration({ alerts }));
  }
  await waitUntil(() => environment.yahoo.getRequestCount() > 0);
  const registration = buildIslandRegistration({ symbols: [BTC, AAPL] });
  await register(relay, registration);

  const { tickers } = getProps(await environment.waitForPush(registration.activityToken, 1));
  expect(tickers).toMatchObject([{ status: "live" }, { status: "live" }]);
});

it("keeps pushing to others when one row cannot be processed", async () => {
  const { relay } = await startIsland();
  await environment.query("UPDATE registrations SET island_view = '{}', next_push_at = 0");
  const registration = buildIslandRegistration();
  await register(relay, registration);

  expect(await environment.waitForPush(registration.activityToken, 1)).toBeDefined();
});
