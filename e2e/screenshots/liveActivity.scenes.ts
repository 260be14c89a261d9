import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { getPhoneModel } from "@/dev/phone/phoneModels";
import { expect } from "../support/fixtures";
import { getLockScreenActivity, startIsland } from "../support/island";
import { scene } from "./scene";

const TICKER_IDS = [
  "crypto:BTC",
  "crypto:ETH",
  "mkt:AAPL",
  "crypto:SHIB",
  "mkt:^GSPC",
  "mkt:VOD.L",
];

scene("live activity", async ({ preview, capture, modelId }) => {
  const banner = getLockScreenActivity(preview);
  await preview.openApp({ tickerIds: TICKER_IDS });
  await expect(preview.getWatchlistRow("mkt:VOD.L")).toContainText("%");
  await preview.pressControl("Grant Pro");
  await startIsland(preview);

  if (getPhoneModel(modelId).hasIsland) {
    await preview.showScreen("Home Screen");
    await expect(preview.island).toContainText("%");
    await capture("activity-compact");
    await preview.island.click({ delay: SECOND_MS });
    await expect(preview.island).toContainText("VOD.L");
    await capture("activity-expanded");
  }

  await preview.showScreen("Lock Screen");
  await capture("activity-lock-screen");
  await preview.pressControl("Publish breaking news");
  await preview.advanceClock(MINUTE_MS);
  await expect(banner).toContainText("Breaking");
  await capture("activity-takeover");

  await preview.setFault("coinbase", "offline");
  await preview.advanceClock(MINUTE_MS);
  await expect(banner).toContainText(/(ETH|SHIB)[^%]*\d\d:\d\d/);
  await capture("activity-source-failed");

  await preview.setAirplaneMode(true);
  await preview.advanceClock(3 * MINUTE_MS);
  await expect(banner).toContainText("Not live");
  await capture("activity-stale");
});

scene("small presentations", async ({ preview, capture }) => {
  const presentations = preview.page.getByTestId("small-presentations");
  await preview.openApp({ tickerIds: ["crypto:BTC"] });
  await preview.pressControl("Grant Pro");
  await startIsland(preview);
  await preview.showScreen("Home Screen");
  await expect(presentations).toContainText("%");
  await capture("activity-small", presentations);

  await preview.pressControl("Publish breaking news");
  await preview.advanceClock(MINUTE_MS);
  await expect(presentations).not.toContainText("BTC");
  await capture("activity-small-takeover", presentations);

  await preview.setAirplaneMode(true);
  await preview.advanceClock(3 * MINUTE_MS);
  await expect(presentations).toContainText("Not live");
  await capture("activity-small-stale", presentations);
});
