import { BUILT_IN_OUTLETS, getFakeFeedUrl, NON_FEED_PATH } from "@/dev/server/feeds/fakeFeeds";
import { expect } from "../support/fixtures";
import {
  FEEDS_URL,
  getArticleHeading,
  getFeedRow,
  getStory,
  reopenWhenFeedsAreDue,
  selectFilter,
  submitFeedAddress,
} from "../support/news";
import { scene } from "./scene";

scene("news", async ({ preview, capture }) => {
  await preview.sendControl("feeds/breaking");
  await preview.openApp({ path: "/news", hasSampleData: true });
  await expect(getStory(preview, "Nvidia leads")).toContainText("%");
  await expect(getStory(preview, "Bitcoin funds")).toContainText("%");
  await capture("news");

  await getStory(preview, "Nvidia leads").click();
  await expect(getArticleHeading(preview)).toBeVisible();
  await capture("news-article");
  await preview.getButton("Back").click();

  await selectFilter(preview, "My tickers");
  await capture("news-my-tickers");

  await selectFilter(preview, "Unread");
  await capture("news-unread");
  await preview.getButton("Mark all as read").click();
  await capture("news-caught-up");
  await preview.getButton("Undo").click();

  await selectFilter(preview, "All");
  await preview.setAirplaneMode(true);
  await capture("news-offline");

  await getStory(preview, "Bitcoin funds").click();
  await expect(preview.getButton("Try again")).toBeVisible();
  await capture("news-article-offline");
});

scene("news without stories", async ({ preview, capture }) => {
  const { page } = preview;
  for (const { id: outletId } of BUILT_IN_OUTLETS) {
    await preview.sendControl("feeds/broken", { outletId, isBroken: true });
  }
  // A route that never responds keeps the requests pending.
  await page.route(`${FEEDS_URL}/*.xml`, () => {});
  await preview.openApp({ path: "/news" });
  await capture("news-loading");

  await page.unrouteAll();
  await page.reload();
  await expect(preview.getText("Couldn't load the news")).toBeVisible();
  await capture("news-failed");

  await preview.getButton("Check feeds").click();
  for (const toggle of await preview.app.getByRole("switch").all()) await toggle.click();
  await preview.getButton("Back").click();
  await capture("news-feeds-off");
});

scene("article states", async ({ preview, capture }) => {
  const { page } = preview;
  await page.route(`${FEEDS_URL}/articles/*`, () => {});
  await preview.openApp({ path: `/article?url=${FEEDS_URL}/articles/missing` });
  await capture("news-article-loading");

  await page.unrouteAll();
  await page.reload();
  await expect(preview.getButton("Try again")).toBeVisible();
  await capture("news-article-failed");

  await page.goto("/article?url=tel:5550100");
  await expect(preview.getButton("Go to News")).toBeVisible();
  await capture("news-article-invalid");
});

scene("feeds", async ({ preview, capture }) => {
  await preview.openApp({ path: "/settings/feeds", hasSampleData: true });
  await expect(getFeedRow(preview, "Block Ledger")).toContainText("6 stories");
  await preview.getButton("Add a feed").click();
  await capture("feeds-add");

  await submitFeedAddress(preview, FEEDS_URL + NON_FEED_PATH);
  await expect(preview.getText("Not a valid feed")).toBeVisible();
  await capture("feeds-add-invalid");

  await submitFeedAddress(preview, getFakeFeedUrl(FEEDS_URL, "quarterly-letter"));
  await preview.app.getByRole("switch", { name: "Closing Tape" }).click();
  await preview.sendControl("feeds/broken", { outletId: "block-ledger", isBroken: true });
  await reopenWhenFeedsAreDue(preview);
  await expect(getFeedRow(preview, "Block Ledger")).toContainText("unavailable");
  await expect(preview.getText("Feed added")).toBeHidden();
  await capture("feeds");
});

scene("long names", async ({ preview, capture }) => {
  const title = "The International Journal of Patient Long-Term Value Investing";
  const url = getFakeFeedUrl(FEEDS_URL, "patient-investor");
  await preview.sendControl("feeds/breaking", {
    outletId: "patient-investor",
    title:
      "Bitcoin, Ethereum, Apple and gold all end a turbulent week close to where they began it, and nobody agrees on why",
  });
  await preview.openApp({
    path: "/news",
    tickerIds: ["crypto:BTC", "crypto:ETH", "mkt:AAPL", "mkt:GC=F"],
    stores: { feeds: { feeds: [{ id: "journal", title, url, builtIn: false, enabled: true }] } },
  });
  await expect(getStory(preview, "turbulent week")).toContainText(/AAPL.*%/);
  await capture("news-long-names");

  await preview.getButton("Manage feeds").click();
  await capture("feeds-long-names");
});
