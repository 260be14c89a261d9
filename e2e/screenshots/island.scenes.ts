import { MINUTE_MS } from "@/core/time/clock";
import { expect } from "../support/fixtures";
import { startIsland } from "../support/island";
import { scene } from "./scene";

const TICKER_IDS = ["crypto:BTC", "crypto:ETH", "mkt:AAPL", "crypto:SHIB"];

scene("island card", async ({ preview, capture }) => {
  async function captureCard(title: string, name: string) {
    await expect(preview.getText(title)).toBeVisible();
    await capture(`island-card-${name}`);
  }

  await preview.openApp({ tickerIds: TICKER_IDS });
  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText("%");
  await captureCard("Island is off", "off");

  await preview.pressControl("Withhold token");
  await preview.getButton("Start Island").click();
  await captureCard("Starting island…", "starting");

  await preview.pressControl("Withhold token");
  await captureCard("Island is live", "live");

  await preview.setFault("coinbase", "offline");
  await preview.advanceClock(MINUTE_MS);
  await captureCard("Waiting for prices", "stale");
  await preview.setFault("coinbase", "none");

  await preview.setAirplaneMode(true);
  await captureCard("Island is offline", "offline");

  await preview.setFault("relay", "offline");
  await preview.setAirplaneMode(false);
  await captureCard("Reconnecting…", "unreachable");
  await preview.setFault("relay", "none");

  await preview.pressControl("Dismiss activity");
  await captureCard("Island ended", "ended");

  await preview.pressControl("Free time: None");
  await captureCard("Free time is up", "limit");

  await preview.pressControl("Live Activities off");
  await captureCard("Live Activities are off", "disabled");

  await preview.pressControl("Live Activities off");
  await preview.pressControl("Grant Pro");
  await startIsland(preview);
  await capture("island-card-pro");
});

scene("island settings", async ({ preview, capture }) => {
  const tickerIds = [...TICKER_IDS, "mkt:NVDA", "mkt:^GSPC", "mkt:VOD.L", "mkt:GC=F"];
  await preview.openApp({ path: "/settings/island", tickerIds });
  await expect(preview.app.getByRole("img", { name: /Island preview.*%/ })).toBeVisible();
  await capture("island-settings");

  await preview.app.getByRole("radio", { name: "Change only" }).click();
  await preview.pressControl("Live Activities off");
  await preview.app.getByRole("switch", { name: "Send a notification" }).click();
  await preview.phone.getByRole("button", { name: /Don.t Allow/ }).click();
  await capture("island-settings-notices");
});

scene("island settings without tickers or an island", async ({ preview, capture }) => {
  await preview.openApp({ path: "/settings/island", modelId: "iPhone14,4" });
  await expect(preview.app.getByRole("img", { name: /Island preview.*%/ })).toBeVisible();
  await capture("island-settings-no-island");
});
