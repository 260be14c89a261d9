import { MINUTE_MS } from "@/core/time/clock";
import { expect, test } from "./support/fixtures";
import { getArticleHeading } from "./support/news";
import type { Preview } from "./support/preview";

function getWidget(preview: Preview, testId: string) {
  return preview.phone.getByTestId(testId);
}

async function openAppWithPrices(preview: Preview) {
  await preview.setPrice("crypto:BTC", 50_000);
  await preview.openApp({ tickerIds: ["crypto:BTC", "crypto:ETH"] });
  await expect(preview.getWatchlistRow("crypto:BTC")).toContainText("%");
  await expect(preview.getWatchlistRow("crypto:ETH")).toContainText("%");
}

test("acceptance check 12: a phone without the island shows the note, and widgets still work", async ({
  preview,
}) => {
  await openAppWithPrices(preview);
  await preview.pressControl("Model: 13 mini");
  await preview.openTab("Settings");
  await preview.getButton(/^Island/).click();
  await expect(
    preview.getText("This phone has no island; Lock Screen and widgets still work."),
  ).toBeVisible();

  await preview.showScreen("Home Screen");
  await expect(getWidget(preview, "TickerWidget-systemSmall")).toContainText(
    /BTC.*\$50,000\.00.*as of \d\d:\d\d/,
  );
  await expect(getWidget(preview, "WatchlistWidget-systemMedium")).toContainText(/BTC.*ETH/);
  await preview.showScreen("Lock Screen");
  await expect(getWidget(preview, "ChartWidget-accessoryRectangular")).toContainText("$50,000.00");
});

test("an old price dims until the background task refreshes it", async ({ preview }) => {
  await openAppWithPrices(preview);
  await preview.showScreen("Home Screen");
  const widget = getWidget(preview, "TickerWidget-systemSmall");
  const dimmedViews = widget.locator('[style*="opacity: 0.6"]');

  await preview.advanceClock(16 * MINUTE_MS);
  await expect(dimmedViews.filter({ hasText: "$50,000.00" })).toBeVisible();

  await preview.setPrice("crypto:BTC", 51_000);
  await preview.pressControl("Run background refresh");
  await expect(widget).toContainText("$51,000.00");
  await expect(dimmedViews).toHaveCount(0);
});

test("tapping a widget opens the picked ticker", async ({ preview }) => {
  await openAppWithPrices(preview);
  await preview.showScreen("Home Screen");
  await preview.phone.getByRole("radio", { name: "ETH" }).click();
  await getWidget(preview, "ChartWidget-systemSmall").click();
  await expect(preview.page).toHaveURL(/\/ticker\/crypto(:|%3A)ETH$/);
});

test("tapping a headline opens the article", async ({ preview }) => {
  await preview.openApp();
  await preview.showScreen("Home Screen");
  await preview.pressControl("Run background refresh");
  await getWidget(preview, "NewsWidget-systemMedium").getByRole("link").first().click();
  await expect(getArticleHeading(preview)).toBeVisible();
});
