import { SECOND_MS } from "@/core/time/clock";
import { buildQuote } from "@/dev/testing/buildQuote";
import { buildLocalContent } from "../buildLocalContent";
import { launchApp } from "./support/launchApp";

async function launchRunningApp() {
  const app = await launchApp();
  const confirmPrices = (...tickerIds: string[]) =>
    app.stores.quotes.applyQuotes(
      tickerIds.map((id) => buildQuote(id, { updatedAt: app.phone.clock.getNowMs() })),
    );
  app.stores.quotes.setState({ isConnecting: false });
  confirmPrices("crypto:BTC", "mkt:AAPL");
  await app.start();
  const getStatuses = () => app.getDisplayedProps()?.tickers.map(({ status }) => status);
  return { ...app, confirmPrices, getStatuses };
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
  app.confirmPrices("crypto:BTC", "mkt:AAPL");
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

test("leaves the island alone while pushes arrive", async () => {
  const app = await launchRunningApp();
  const updateActivity = jest.spyOn(app.liveActivity, "updateActivity");
  for (let rotationIndex = 1; rotationIndex <= 4; rotationIndex++) {
    const props = JSON.stringify(buildLocalContent(app, rotationIndex).props);
    const aps = {
      event: "update",
      timestamp: app.phone.clock.getNowMs() / SECOND_MS,
      "content-state": { name: "Island", props },
    };
    const token = app.getSession().activity?.token ?? "";
    app.phone.pushes$.next({ token, pushType: "liveactivity", priority: 5, payload: { aps } });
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
