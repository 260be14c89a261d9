import { expect } from "../support/fixtures";
import { scene } from "./scene";

scene("watchlist", async ({ preview, capture }) => {
  await preview.openApp();
  await capture("watchlist-empty");

  await preview.pressControl("Load sample data");
  await expect(preview.getWatchlistRow("mkt:GC=F")).toContainText("%");
  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText("%");
  await capture("watchlist");

  await preview.getButton("Sort by: My order").click();
  await capture("watchlist-sort");
  await preview.getButton("Close").click();

  await preview.setAirplaneMode(true);
  await expect(preview.getText("You're offline")).toBeVisible();
  await capture("watchlist-offline");
});

scene("search", async ({ preview, capture }) => {
  await preview.openApp({ path: "/search", tickerIds: ["crypto:PAXG"] });
  await capture("search-suggestions");

  await preview.app.getByRole("searchbox").fill("gold");
  await expect(preview.getButton("Add SPDR Gold Shares to watchlist")).toBeVisible();
  await preview.getButton("PAX Gold is in watchlist").click();
  await capture("search-results");

  await preview.app.getByRole("searchbox").fill("qqzz");
  await expect(preview.getText("No results")).toBeVisible();
  await capture("search-no-results");

  await preview.setFault("yahoo", "offline");
  await preview.app.getByRole("searchbox").fill("bit");
  await expect(preview.getText("Stock results unavailable")).toBeVisible();
  await capture("search-source-failed");
});
