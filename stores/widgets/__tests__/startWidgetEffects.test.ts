import type { Subscription } from "rxjs";
import { PALETTES } from "@/constants/palettes";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { buildQuote } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { startWidgetEffects, WRITE_INTERVAL_MS } from "../startWidgetEffects";

let subscription: Subscription;

async function startApp(screen = "app") {
  const writeSnapshot = jest.fn();
  const runtime = await createTestRuntime({ widgets: { writeSnapshot } });
  runtime.phone.state.setState({ screen });
  runtime.stores.watchlist.addTicker(getSampleTicker("crypto:BTC"), 0);
  subscription = startWidgetEffects(runtime);
  jest.advanceTimersByTime(1);
  return {
    ...runtime,
    writeSnapshot,
    getSnapshot: () => writeSnapshot.mock.lastCall[0],
    getProps: () => writeSnapshot.mock.lastCall[0].timelines.WatchlistWidget[0].props,
    receivePrice: (price) =>
      runtime.stores.quotes.applyQuotes([buildQuote("crypto:BTC", { price })]),
  };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
});

describe("startWidgetEffects", () => {
  it("writes a new price when the app moves to the background", async () => {
    const app = await startApp();
    app.receivePrice(123.45);
    app.phone.state.setState({ screen: "home" });
    expect(app.getProps().tickers[0].price).toBe("$123.45");
  });

  it("writes the last of many prices once an interval", async () => {
    const app = await startApp();
    app.writeSnapshot.mockClear();
    for (const price of [101, 102, 103]) app.receivePrice(price);
    jest.advanceTimersByTime(WRITE_INTERVAL_MS);
    expect(app.writeSnapshot).toHaveBeenCalledTimes(1);
    expect(app.getProps().tickers[0].price).toBe("$103.00");
  });

  it("writes nothing more in the background", async () => {
    const app = await startApp();
    app.phone.state.setState({ screen: "home" });
    app.writeSnapshot.mockClear();
    app.receivePrice(101);
    jest.advanceTimersByTime(WRITE_INTERVAL_MS);
    expect(app.writeSnapshot).not.toHaveBeenCalled();
  });

  it("writes nothing on a background launch", async () => {
    const app = await startApp("home");
    expect(app.writeSnapshot).not.toHaveBeenCalled();
  });

  it("writes a new color theme without waiting for the interval", async () => {
    const app = await startApp();
    app.stores.preferences.setState({ colorTheme: "rose" });
    jest.advanceTimersByTime(1);
    expect(app.getProps().palette.light.accent).toBe(PALETTES.rose.light.primary);
  });

  it("clears the app group when all data is reset", async () => {
    const app = await startApp();
    await app.persistence.resetStores();
    jest.advanceTimersByTime(1);
    expect(JSON.stringify(app.getSnapshot())).not.toContain("BTC");
  });

  it("leaves out a ticker that is quoted but not in the watchlist, such as a holding", async () => {
    const app = await startApp();
    app.stores.quotes.applyQuotes([buildQuote("mkt:NVDA")]);
    app.phone.state.setState({ screen: "home" });
    expect(JSON.stringify(app.getSnapshot())).not.toContain("NVDA");
  });
});
