import { getArticlePath, getTickerPath } from "@/core/deepLinks";
import { DAY_MS } from "@/core/time/clock";
import { getFakeFeedUrl, NON_FEED_PATH } from "@/dev/server/feeds/fakeFeeds";
import { expect, test } from "./support/fixtures";
import {
  FEEDS_URL,
  getArticleHeading,
  getFeedRow,
  getStory,
  selectFilter,
  submitFeedAddress,
} from "./support/news";

const BITCOIN_HEADLINE = "Bitcoin funds draw their largest weekly inflow since spring";

test("acceptance check 10: a URL that is not a feed is refused and nothing is saved", async ({
  preview,
}) => {
  await preview.openApp({ path: "/settings/feeds" });
  await preview.getButton("Add a feed").click();
  await submitFeedAddress(preview, FEEDS_URL + NON_FEED_PATH);
  await expect(preview.getText("Not a valid feed")).toBeVisible();

  await preview.page.reload();
  await expect(getFeedRow(preview, "Harbor Wire")).toBeVisible();
  await expect(preview.getButton(/^Remove /)).toHaveCount(0);
});

test("a custom feed's stories appear until the feed is removed", async ({ preview }) => {
  const story = getStory(preview, "What a decade of rebalancing");
  await preview.openApp({ path: "/news" });
  await preview.getButton("Manage feeds").click();
  await preview.getButton("Add a feed").click();
  await submitFeedAddress(preview, getFakeFeedUrl(FEEDS_URL, "patient-investor"));
  await preview.getButton("Back").click();
  await expect(story).toBeVisible();

  await preview.getButton("Manage feeds").click();
  await preview.getButton("Remove The Patient Investor").click();
  await preview.getButton("Back").click();
  await expect(getStory(preview, BITCOIN_HEADLINE)).toBeVisible();
  await expect(story).toBeHidden();
});

test("an unreachable feed and an outdated feed say so on their own rows only", async ({
  preview,
}) => {
  const url = getFakeFeedUrl(FEEDS_URL, "quarterly-letter");
  const outdatedFeed = {
    id: "letter",
    title: "Quarterly Letter",
    url,
    builtIn: false,
    enabled: true,
  };
  await preview.page.route(getFakeFeedUrl(FEEDS_URL, "harbor-wire"), (route) => route.abort());
  await preview.openApp({ path: "/news", stores: { feeds: { feeds: [outdatedFeed] } } });
  await expect(getStory(preview, BITCOIN_HEADLINE)).toBeVisible();
  await expect(preview.getText(/^Couldn't/)).toHaveCount(0);

  await preview.getButton("Manage feeds").click();
  await expect(getFeedRow(preview, "Harbor Wire")).toContainText("Couldn't reach this feed");
  await expect(getFeedRow(preview, "Quarterly Letter")).toContainText("No recent stories");
  await expect(getFeedRow(preview, "Block Ledger")).toContainText("6 stories");
  await expect(preview.getText(/^Couldn't/)).toHaveCount(1);
});

test("a story that was read is marked and leaves Unread", async ({ preview }) => {
  await preview.openApp({ path: "/news" });
  await getStory(preview, BITCOIN_HEADLINE).click();
  await expect(getArticleHeading(preview)).toHaveText(BITCOIN_HEADLINE);
  await preview.getButton("Back").click();
  await expect(getStory(preview, BITCOIN_HEADLINE)).toHaveAccessibleName(/, Read$/);

  await selectFilter(preview, "Unread");
  await expect(getStory(preview, "Nvidia leads")).toBeVisible();
  await expect(getStory(preview, BITCOIN_HEADLINE)).toBeHidden();
});

test("My tickers shows only stories about the watchlist", async ({ preview }) => {
  await preview.openApp({ path: "/news", tickerIds: ["mkt:AAPL"] });
  await selectFilter(preview, "My tickers");
  await expect(getStory(preview, /./)).toHaveText([/Apple suppliers/, /AAPL’s next big product/]);
});

test("Ticker Detail lists the headlines that mention its ticker", async ({ preview }) => {
  await preview.openApp({ path: getTickerPath("crypto:ETH"), tickerIds: ["crypto:ETH"] });
  await expect(getStory(preview, /./)).toHaveText([/Ethereum fees drop/]);
});

test("a refresh says so when no feed is due", async ({ preview }) => {
  await preview.openApp({ path: "/news" });
  await expect(async () => {
    await preview.getButton("Refresh").click();
    await expect(preview.getText("Up to date")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("the reader requests a link with its percent-encoding intact", async ({ preview }) => {
  const link = `${FEEDS_URL}/articles/block-ledger-0?from=a%26b%2Fc`;
  const request = preview.page.waitForRequest(`${FEEDS_URL}/articles/**`);
  await preview.openApp({ path: getArticlePath(link) });
  expect((await request).url()).toBe(link);
});

test("a list of 5,000 stories scrolls to its end without rendering them all", async ({
  preview,
}) => {
  const nowMs = await preview.getNowMs();
  const items = Array.from({ length: 5000 }, (_, index) => ({
    id: `${index}`,
    feedId: "harbor-wire",
    title: `Story ${index + 1} of 5000`,
    link: `${FEEDS_URL}/articles/${index}`,
    publishedAt: nowMs - DAY_MS - index,
  }));
  // Offline, no refresh applies the limit of items for each feed.
  await preview.setAirplaneMode(true);
  await preview.openApp({ path: "/news", stores: { news: { items, statusByFeedId: {} } } });
  await getStory(preview, "Story 1 of 5000").hover();

  await expect(async () => {
    await preview.page.mouse.wheel(0, 1_000_000);
    await expect(getStory(preview, "Story 5000 of 5000")).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await preview.app.getByRole("link", { includeHidden: true }).count()).toBeLessThan(60);
});
