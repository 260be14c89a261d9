import { getTickerPath } from "@/core/deepLinks";
import { MINUTE_MS } from "@/core/time/clock";
import { openChart, stubCoinbaseCandles } from "../support/chart";
import { expect } from "../support/fixtures";
import { scene } from "./scene";

scene.use({ hasTouch: true });

const BAR_SEC = 300;

scene("ticker", async ({ preview, capture }) => {
  const chart = await openChart(preview, "crypto:BTC", { hasSampleData: true });
  await expect(preview.getText(/%\) since midnight/)).toBeVisible();
  await capture("ticker");

  await chart.holdCrosshair(180);
  await capture("ticker-crosshair");
  await chart.sendTouch("touchEnd");

  const y = 100;
  await chart.dragFingers(
    [
      { x: 30, y },
      { x: 270, y },
    ],
    [
      { x: 130, y },
      { x: 160, y },
    ],
  );
  await chart.sendTouch("touchEnd");
  await chart.dragFingers([{ x: 60, y }], [{ x: 200, y }]);
  await chart.sendTouch("touchEnd");
  await capture("ticker-zoomed-out");

  await preview.setAirplaneMode(true);
  await preview.showScreen("Home Screen");
  await preview.advanceClock(10 * MINUTE_MS);
  await preview.showScreen("Skerry");
  await expect(preview.getText("The chart is out of date")).toBeVisible();
  await capture("ticker-out-of-date");

  await preview.app.getByRole("radio", { name: "1h" }).click();
  await expect(preview.getButton("Try again")).toBeVisible();
  await capture("ticker-offline");
});

for (const [name, tickerId, interval] of [
  ["tiny-price", "crypto:SHIB", "1m"],
  ["closed", "mkt:VOD.L", "1h"],
  ["long-name", "mkt:GRID", "15m"],
  ["currency", "mkt:EURUSD=X", "5m"],
]) {
  scene(`ticker ${name}`, async ({ preview, capture }) => {
    const chart = await openChart(preview, tickerId);
    await preview.app.getByRole("radio", { name: interval, exact: true }).click();
    await expect(chart.getPart("plot")).toBeVisible();
    await expect(preview.getText(/%\) since midnight/)).toBeVisible();
    await capture(`ticker-${name}`);
  });
}

for (const [name, count, low, high] of [
  ["one-candle", 1, 1_230_000, 1_236_000],
  ["flat", 60, 1_234_567.89, 1_234_567.89],
] as const) {
  scene(`ticker ${name}`, async ({ preview, capture }) => {
    const price = 1_234_567.89;
    const lastSec = Math.floor((await preview.getNowMs()) / 1000 / BAR_SEC) * BAR_SEC;
    const times = Array.from({ length: count }, (_, index) => lastSec - index * BAR_SEC);
    await preview.setPrice("crypto:BTC", price);
    await stubCoinbaseCandles(
      preview,
      times.map((time) => [time, low, high, (low + high) / 2, price, 4]),
    );
    await openChart(preview, "crypto:BTC");
    await expect(preview.getText(/%\) since midnight/)).toBeVisible();
    await capture(`ticker-${name}`);
  });
}

scene("ticker without candles", async ({ preview, capture }) => {
  await stubCoinbaseCandles(preview, []);
  await preview.openApp({ path: getTickerPath("crypto:ETH") });
  await expect(preview.getText("No chart data")).toBeVisible();
  await expect(preview.getText("Ethereum")).toBeVisible();
  await capture("ticker-no-data");
});

scene("ticker loading and failed", async ({ preview, capture }) => {
  await preview.setFault("yahoo", "slow");
  await preview.openApp({ path: getTickerPath("mkt:AAPL") });
  await capture("ticker-loading");
  await expect(preview.getText("Price unavailable")).toBeVisible();
  await capture("ticker-failed");
});

scene("ticker not found", async ({ preview, capture }) => {
  await preview.openApp({ path: getTickerPath("mkt:QQZZ") });
  await expect(preview.getText("Ticker not found")).toBeVisible();
  await capture("ticker-not-found");
});
