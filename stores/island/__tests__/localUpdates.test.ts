import { buildProps } from "@/core/island/__tests__/fixtures";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { buildQuote } from "@/dev/testing/buildQuote";
import { buildLocalContent } from "../buildLocalContent";
import { launchApp } from "./support/launchApp";

const TICKER_IDS = ["crypto:BTC", "mkt:AAPL"];

async function launchRunningApp() {
  const app = await launchApp();
  const confirmPrices = (...tickerIds: string[]) =>
    app.stores.quotes.applyQuotes(
      tickerIds.map((id) => buildQuote(id, { updatedAt: app.phone.clock.getNowMs() })),
    );
  app.stores.quotes.setState({ isConnecting: false });
  confirmPrices(...TICKER_IDS);
  await app.start();
  const getStatuses = () => app.getDisplayedProps()?.tickers.map(({ status }) => status);
  return { ...app, confirmPrices, getStatuses };
}

function deliverPush(app, props) {
  const aps = {
    event: "update",
    timestamp: app.phone.clock.getNowMs() / SECOND_MS,
    "content-state": { name: "Island", props: JSON.stringify(props) },
  };
  const token = app.getSession().activity.token;
  app.phone.pushes$.next({ token, pushType: "liveactivity", priority: 5, payload: { aps } });
}

/** Returns a locked app whose own prices, of 110 at 12:00, are older than a push of 120 at 12:02. */
async function launchWithNewerPush() {
  const app = await launchRunningApp();
  await app.showScreen("lock");
  await app.advance(2 * MINUTE_MS);
  const updatedAt = app.phone.clock.getNowMs();
  const quotes = TICKER_IDS.map((id) => buildQuote(id, { price: 120, updatedAt }));
  deliverPush(app, buildProps(quotes, { nowMs: updatedAt, tzOffsetMin: -300 }));
  return app;
}

test("dims only the ticker without a price for 30 s when no push arrives", async () => {
  const app = await launchRunningApp();
  await app.advance(29 * SECOND_MS);
  app.confirmPrices("crypto:BTC");
  expect(app.getStatuses()).toEqual(["live", "live"]);

  await app.advance(SECOND_MS);
  expect(app.getStatuses()).toEqual(["live", "stale"]);
  expect(app.getSession().state).toBe("stale");
});

test("clears the stale state with the next good price", async () => {
  const app = await launchRunningApp();
  await app.advance(30 * SECOND_MS);
  app.confirmPrices(...TICKER_IDS);
  await app.advance(SECOND_MS);
  expect(app.getStatuses()).toEqual(["live", "live"]);
  expect(app.getSession().state).toBe("running");
});

test("dims at once when the phone goes offline, except for a closed market", async () => {
  const app = await launchRunningApp();
  app.stores.quotes.applyQuotes([buildQuote("mkt:AAPL", { isMarketClosed: true })]);
  app.stores.quotes.setState({ isOnline: false });
  await app.advance(SECOND_MS);
  expect(app.getStatuses()).toEqual(["stale", "closed"]);
});

test("keeps the pushed prices, dimmed, when the app opens offline with older ones", async () => {
  const app = await launchWithNewerPush();
  app.stores.quotes.setState({ isOnline: false });
  await app.showScreen("app");
  await app.advance(MINUTE_MS);
  const expectedTicker = { price: "120.00", status: "stale", time: "12:02" };
  expect(app.getDisplayedProps()?.tickers).toMatchObject([expectedTicker, expectedTicker]);
});

test("dims the pushed prices at 30 s when neither pushes nor quotes arrive", async () => {
  const app = await launchWithNewerPush();
  await app.showScreen("app");
  await app.advance(29 * SECOND_MS);
  expect(app.getDisplayedProps()?.featured).toMatchObject({ price: "$120.00", status: "live" });

  await app.advance(SECOND_MS);
  expect(app.getDisplayedProps()?.featured).toMatchObject({ price: "$120.00", status: "stale" });
});

test("replaces the pushed prices once the app has newer ones", async () => {
  const app = await launchWithNewerPush();
  await app.showScreen("app");
  await app.advance(30 * SECOND_MS);
  app.confirmPrices(...TICKER_IDS);
  await app.advance(SECOND_MS);
  expect(app.getDisplayedProps()?.featured).toMatchObject({ price: "$110.00", status: "live" });
});

test("removes a ticker from the island offline, although the push is newer", async () => {
  const app = await launchWithNewerPush();
  app.stores.quotes.setState({ isOnline: false });
  await app.showScreen("app");
  app.stores.watchlist.setOnIsland("mkt:AAPL", false);
  await app.advance(10 * SECOND_MS);
  expect(app.getDisplayedProps()?.tickers).toMatchObject([{ symbol: "BTC" }]);
});

test("reads the displayed content from iOS every 5 s", async () => {
  const app = await launchRunningApp();
  const getActivityProps = jest.spyOn(app.liveActivity, "getActivityProps");
  for (let second = 0; second < 10; second++) await app.advance(SECOND_MS);
  expect(getActivityProps).toHaveBeenCalledTimes(2);
});

test("leaves the island alone while pushes arrive", async () => {
  const app = await launchRunningApp();
  const updateActivity = jest.spyOn(app.liveActivity, "updateActivity");
  for (let rotationIndex = 1; rotationIndex <= 4; rotationIndex++) {
    deliverPush(app, buildLocalContent(app, rotationIndex).props);
    await app.advance(10 * SECOND_MS);
  }
  expect(updateActivity).not.toHaveBeenCalled();
});

test("continues the rotation when pushes stop", async () => {
  const app = await launchRunningApp();
  const symbols = [];
  for (const seconds of [15, 10, 10]) {
    await app.advance(seconds * SECOND_MS);
    symbols.push(app.getDisplayedProps()?.featured.symbol);
  }
  expect(symbols).toEqual(["AAPL", "BTC", "AAPL"]);
});

test("does nothing in the background", async () => {
  const app = await launchRunningApp();
  await app.showScreen("lock");
  await app.advance(60 * SECOND_MS);
  expect(app.getStatuses()).toEqual(["live", "live"]);
});
