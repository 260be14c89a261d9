import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { expect, test } from "./support/fixtures";
import { startIsland } from "./support/island";
import { getArticleHeading } from "./support/news";
import {
  buildNotificationStorage,
  recordNotificationPushes,
  waitForAlertRegistration,
} from "./support/notifications";
import type { Preview } from "./support/preview";

const HEADLINE = "Central bank cuts rates in a surprise move";

/** Publishes `HEADLINE` and advances the clock to the relay's next poll. */
async function publishBreakingNews(preview: Preview) {
  await preview.sendControl("feeds/breaking", { title: HEADLINE });
  await preview.advanceClock(MINUTE_MS);
}

test("breaking news takes over a running island for 8 s, with no notification by default", async ({
  page,
  preview,
}) => {
  const notificationPushes = recordNotificationPushes(page);
  await preview.openApp({
    tickerIds: ["crypto:BTC"],
    systemStorage: buildNotificationStorage("granted"),
  });
  await startIsland(preview);
  await preview.showScreen("Home Screen");

  await publishBreakingNews(preview);
  await expect(preview.island).toContainText(HEADLINE);

  await preview.advanceClock(8 * SECOND_MS);
  await expect(preview.island).not.toContainText(HEADLINE);
  await expect(preview.island).toContainText("BTC");
  expect(notificationPushes).toEqual([]);
});

test("with news notifications on, tapping one opens its article", async ({ page, preview }) => {
  const notification = preview.phone.getByTestId("notification");
  await preview.openApp({
    path: "/settings/island",
    systemStorage: buildNotificationStorage("granted"),
  });
  await Promise.all([
    waitForAlertRegistration(page, 0),
    preview.app.getByRole("switch", { name: "Send a notification for breaking news" }).click(),
  ]);
  await preview.showScreen("Lock Screen");

  await publishBreakingNews(preview);
  await expect(notification).toContainText(HEADLINE);
  await notification.click();
  await expect(getArticleHeading(preview)).toHaveText(HEADLINE);
});
