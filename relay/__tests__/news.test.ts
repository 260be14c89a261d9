import { MINUTE_MS } from "@/core/time/clock";
import { getFakeFeeds } from "@/dev/server/feeds/fakeFeeds";
import { startFakeFeedServer } from "@/dev/server/feeds/startFakeFeedServer";
import { buildIslandRegistration, buildRegistration, getProps } from "./support/fixtures";
import { setUpEnvironment } from "./support/setUpEnvironment";
import { register } from "./support/startTestEnvironment";
import { waitUntil } from "./support/waitUntil";

const FEED_ID = "harbor-bulletins";

const environment = setUpEnvironment();
let feeds = null;

beforeEach(async () => {
  feeds = await startFakeFeedServer({ clock: environment.clock });
});
afterEach(() => feeds.close());

async function waitForPoll(trigger) {
  const pollCount = feeds.getResponseStatuses(FEED_ID).length;
  const result = await trigger();
  await waitUntil(() => feeds.getResponseStatuses(FEED_ID).length > pollCount);
  return result;
}

function startRelay() {
  return waitForPoll(() => environment.startRelay({ newsFeeds: getFakeFeeds(feeds.url) }));
}

function advanceToPoll(durationMs = MINUTE_MS) {
  return waitForPoll(() => environment.clock.advance(durationMs));
}

function publishItem(title) {
  feeds.publishBreakingItem({ title });
  return advanceToPoll();
}

async function registerSubscriber(relay, settings, build = buildRegistration) {
  const registration = build({ islandSettings: { newsFeedIds: [FEED_ID], ...settings } });
  await register(relay, registration);
  if (registration.activityToken) await environment.waitForPush(registration.activityToken, 1);
  return registration;
}

function waitForTakeover(token) {
  return waitUntil(() => environment.getPushes(token).find((push) => getProps(push).news));
}

function getNotificationBodies(token) {
  return environment.getPushes(token).map(({ payload }) => payload.aps.alert.body);
}

it("takes over a running island and returns to prices 8 s later", async () => {
  const settings = { newsTakeover: true };
  const device = await registerSubscriber(await startRelay(), settings, buildIslandRegistration);
  await publishItem("Rates cut");

  expect(await waitForTakeover(device.activityToken)).toMatchObject({
    priority: 10,
    payload: {
      aps: { alert: { title: "Harbor Bulletins", body: "Rates cut", sound: "silence.wav" } },
    },
  });
  const nextPush = await environment.advanceToNextPush(device.activityToken, 8000);
  expect(getProps(nextPush).news).toBeUndefined();
  expect(environment.getPushes(device.pushToken)).toEqual([]);
});

it("makes the notification passive when the island shows the same item", async () => {
  const settings = { newsTakeover: true, newsNotify: true };
  const device = await registerSubscriber(await startRelay(), settings, buildIslandRegistration);
  await publishItem("Rates cut");

  expect((await environment.waitForPush(device.pushToken, 1)).payload).toMatchObject({
    aps: { "interruption-level": "passive" },
    body: { type: "news", link: `${feeds.url}/articles/breaking-1` },
  });
});

it("fits a very long headline into both pushes", async () => {
  const settings = { newsTakeover: true, newsNotify: true };
  const device = await registerSubscriber(await startRelay(), settings, buildIslandRegistration);
  await publishItem('"📈"'.repeat(2000));

  expect(getProps(await waitForTakeover(device.activityToken)).news.title).toMatch(/…$/);
  expect((await environment.waitForPush(device.pushToken, 1)).payload.aps.alert.body).toMatch(/…$/);
});

it("skips a device that has not enabled the feed", async () => {
  const relay = await startRelay();
  const other = await registerSubscriber(relay, { newsNotify: true, newsFeedIds: ["harbor-wire"] });
  const subscriber = await registerSubscriber(relay, { newsNotify: true });
  await publishItem("Rates cut");
  await environment.waitForPush(subscriber.pushToken, 1);
  await environment.stopRelay(relay);

  expect(environment.getPushes(other.pushToken)).toEqual([]);
});

it("delivers at most one item in 15 minutes", async () => {
  const relay = await startRelay();
  const { pushToken } = await registerSubscriber(relay, { newsNotify: true });
  await publishItem("First");
  await environment.waitForPush(pushToken, 1);
  await publishItem("Second");
  await waitUntil(() => relay.getCounters()["news.published"] === 2);
  await advanceToPoll(13 * MINUTE_MS);
  await publishItem("Third");
  await environment.waitForPush(pushToken, 2);

  expect(getNotificationBodies(pushToken)).toEqual(["First", "Third"]);
});

it("does not replay an item that was published before it started", async () => {
  const previousRelay = await environment.startRelay();
  const { pushToken } = await registerSubscriber(previousRelay, { newsNotify: true });
  await environment.stopRelay(previousRelay);
  feeds.publishBreakingItem({ title: "Old" });
  await startRelay();
  await publishItem("New");
  await environment.waitForPush(pushToken, 1);

  expect(getNotificationBodies(pushToken)).toEqual(["New"]);
});

it("polls only feeds that mark breaking news, with conditional requests", async () => {
  await startRelay();
  await advanceToPoll();

  expect(feeds.getResponseStatuses(FEED_ID)).toEqual([200, 304]);
  expect(feeds.getResponseStatuses("harbor-wire")).toEqual([]);
});
