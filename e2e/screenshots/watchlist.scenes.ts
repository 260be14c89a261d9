import { STALE_AFTER_MS } from "@/core/prices/quote";
import { expect } from "../support/fixtures";
import { dragRow } from "../support/watchlist";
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

scene("watchlist editing", async ({ preview, capture }) => {
  await preview.openApp({ hasSampleData: true });
  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText("%");
  await preview.getButton("Show change as a value").first().click();
  for (const symbol of ["S&P 500", "VOD.L", "SHIB"]) {
    await preview.app.getByRole("switch", { name: `${symbol} on island` }).click();
  }
  await capture("watchlist-island-full");

  await dragRow(preview, "crypto:ETH", { offsetX: -120 });
  await capture("watchlist-swiped");
  await preview.getButton("Remove ETH").click();
  await capture("watchlist-remove");
});

scene("watchlist outages", async ({ preview, capture }) => {
  await preview.setFault("yahoo", "slow");
  await preview.openApp({ tickerIds: ["crypto:BTC", "crypto:ETH", "mkt:AAPL", "mkt:^GSPC"] });
  await capture("watchlist-loading");

  await expect(preview.getText("Stocks aren't live")).toBeVisible();
  await capture("watchlist-source-unavailable");

  await preview.setFault("yahoo", "none");
  await expect(preview.getWatchlistRow("mkt:^GSPC")).toContainText("%");
  await preview.setFault("coinbase", "offline");
  await preview.advanceClock(STALE_AFTER_MS);
  await expect(preview.getText("Crypto isn't live")).toBeVisible();
  await capture("watchlist-partial-outage");
});

scene("unreadable data", async ({ preview, capture }) => {
  await preview.openApp({ stores: { watchlist: { items: "damaged" } } });
  await capture("unreadable-data");

  await preview.getButton("Start again").click();
  await capture("unreadable-data-confirmation");
});

scene("storage full", async ({ preview, capture }) => {
  await preview.openApp({ tickerIds: ["crypto:BTC", "mkt:AAPL"] });
  await preview.pressControl("Storage full");
  await preview.app.getByRole("switch", { name: "BTC on island" }).click();
  await expect(preview.app.getByRole("alert")).toBeVisible();
  await capture("storage-full");
});

scene("not found", async ({ preview, capture }) => {
  await preview.openApp({ path: "/no-such-screen" });
  await capture("not-found");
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

  await preview.getButton("Add Bitcoin Cash to watchlist").click();
  await preview.setFault("yahoo", "slow");
  await preview.app.getByRole("searchbox").fill("sol");
  await capture("search-loading");

  await preview.getButton("Clear search").click();
  await expect(preview.getText("Recent searches")).toBeVisible();
  await capture("search-recent");
});
