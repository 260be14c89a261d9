import { getTickerPath } from "@/core/deepLinks";
import { MINUTE_MS } from "@/core/time/clock";
import { observeChartRenders, openChart, stubCoinbaseCandles } from "./support/chart";
import { expect, test } from "./support/fixtures";

test.use({ hasTouch: true });

const BAR_SEC = 300;

const getPoint = (x: number, y = 100) => ({ x, y });

/** Opens a chart that no quote changes, on a phone small enough for the page to scroll. */
async function openOfflineChart(preview) {
  await preview.setPrice("crypto:BTC", 84_000);
  const chart = await openChart(preview, "crypto:BTC", { modelId: "iPhone14,4" });
  await expect(chart.getPart("last-price")).toHaveText("84,000.00");
  await expect(preview.getText("$84,000.00")).toBeVisible();
  await preview.setAirplaneMode(true);
  await expect(preview.getText(/^Updated /)).toBeVisible();
  return chart;
}

test("the crosshair reads candles without a React render", async ({ preview, page }) => {
  const getRenderCount = await observeChartRenders(page);
  const chart = await openOfflineChart(preview);
  const readoutTime = chart.getPart("readout-time");
  const mountedCount = await getRenderCount();

  await chart.holdCrosshair(200);
  for (const x of [150, 100, 50]) {
    const previousTime = await readoutTime.innerText();
    await chart.sendTouch("touchMove", [getPoint(x)]);
    await expect(readoutTime).not.toHaveText(previousTime);
  }
  await chart.sendTouch("touchEnd");

  await expect(chart.getPart("crosshair")).toHaveCSS("opacity", "0");
  expect(mountedCount).toBeGreaterThan(0);
  expect(await getRenderCount()).toBe(mountedCount);
});

test("after a drag to older candles, a button returns to the latest", async ({ preview }) => {
  const chart = await openOfflineChart(preview);

  await chart.dragFingers([getPoint(60)], [getPoint(240)]);
  await chart.sendTouch("touchEnd");
  await preview.getButton("Show latest candle").click();

  await expect(chart.getPart("readout")).toContainText("C 84,000.00");
});

test("a pinch changes the number of visible candles", async ({ preview }) => {
  const chart = await openOfflineChart(preview);

  await chart.dragFingers([getPoint(130), getPoint(160)], [getPoint(30), getPoint(260)]);
  await chart.sendTouch("touchEnd");

  await expect.poll(chart.countCandles).toBeLessThan(30);
});

test("a vertical drag scrolls the page and not the chart", async ({ preview }) => {
  const chart = await openOfflineChart(preview);
  const previousTime = await chart.getPart("readout-time").innerText();
  const getPlotTop = async () => (await chart.getPart("plot").boundingBox()).y;
  const previousTop = await getPlotTop();

  await chart.dragFingers([getPoint(150, 220)], [getPoint(165, 40)]);
  await chart.sendTouch("touchEnd");

  await expect.poll(getPlotTop).toBeLessThan(previousTop);
  await expect(chart.getPart("readout-time")).toHaveText(previousTime);
});

test("the last candle follows the price", async ({ preview }) => {
  const chart = await openChart(preview, "crypto:ETH");

  await preview.setPrice("crypto:ETH", 9000);

  await expect(chart.getPart("readout")).toContainText("H 9,000.00");
  await expect(chart.getPart("last-price")).toHaveText("9,000.00");
});

test("the candles of the time in the background are loaded", async ({ preview }) => {
  await preview.setPrice("crypto:ETH", 9000);
  const chart = await openChart(preview, "crypto:ETH");
  const previousTime = await chart.getPart("readout-time").innerText();

  await preview.showScreen("Home Screen");
  await preview.advanceClock(20 * MINUTE_MS);
  await preview.showScreen("Skerry");

  await expect(chart.getPart("readout-time")).not.toHaveText(previousTime);
  await expect(chart.getPart("readout")).toContainText(/Vol .*L 9,000\.00/);
});

test("offline, only an interval that was loaded before shows candles", async ({ preview }) => {
  const chart = await openOfflineChart(preview);

  await preview.app.getByRole("radio", { name: "1h" }).click();
  await expect(preview.getButton("Try again")).toBeVisible();
  await preview.app.getByRole("radio", { name: "5m", exact: true }).click();

  await expect(chart.getPart("last-price")).toHaveText("84,000.00");
});

test("a tiny price keeps its digits on the axis, the marker and the crosshair", async ({
  preview,
}) => {
  const price = 0.00001462;
  const lastSec = Math.floor((await preview.getNowMs()) / 1000 / BAR_SEC) * BAR_SEC;
  await preview.setPrice("crypto:SHIB", price);
  await stubCoinbaseCandles(preview, [[lastSec, price, price, price, price, 1]]);
  const chart = await openChart(preview, "crypto:SHIB");
  await chart.holdCrosshair(100);

  await expect(preview.getText("$0.00001462")).toBeVisible();
  await expect(chart.getPart("price-axis")).toContainText("0.00001463");
  await expect(chart.getPart("last-price")).toHaveText("0.00001462");
  await expect(chart.getPart("crosshair-price")).toHaveText("0.00001462");
});

test("a linked ticker can be added to the watchlist and removed", async ({ preview }) => {
  await preview.openApp({ path: getTickerPath("mkt:^GSPC") });
  await preview.getButton("Add to watchlist").click();
  await preview.getButton("Back").click();
  await preview.getWatchlistRow("mkt:^GSPC").click();
  await preview.getButton("Remove from watchlist").click();
  await expect(preview.getButton("Add to watchlist")).toBeVisible();
});

test("a link to an unlisted ticker leads to Search", async ({ preview }) => {
  await preview.openApp({ path: getTickerPath("mkt:QQ&ZZ.NS") });
  await expect(preview.getText(/^QQ&ZZ\.NS isn't listed/)).toBeVisible();
  await preview.getButton("Search tickers").click();
  await expect(preview.app.getByRole("searchbox")).toBeVisible();
});
