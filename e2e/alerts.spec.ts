import { MINUTE_MS } from "@/core/time/clock";
import { expect, test } from "./support/fixtures";
import {
  buildAlertRule,
  buildNotificationStorage,
  recordNotificationPushes,
  waitForAlertRegistration,
} from "./support/notifications";

const BTC = "crypto:BTC";
const ETH = "crypto:ETH";

test("acceptance check 9: a 1.2% move within 3 min sends one notification and no repeat within 5 min", async ({
  page,
  preview,
}) => {
  const pushes = recordNotificationPushes(page);
  const notification = preview.phone.getByTestId("notification");
  await preview.setPrice(BTC, 100_000);
  await preview.setPrice(ETH, 2000);
  await preview.advanceClock(20 * MINUTE_MS);
  await preview.openApp({
    path: "/settings/alerts",
    tickerIds: [BTC, ETH],
    stores: { alertRules: { rules: [buildAlertRule(ETH)] } },
    systemStorage: buildNotificationStorage("granted"),
  });
  await preview.getButton("New alert").click();
  await preview.app.getByLabel("Moves by").fill("1");
  await preview.app.getByLabel("Within").fill("5");
  await Promise.all([waitForAlertRegistration(page, 2), preview.getButton("Save alert").click()]);

  await preview.setPrice(BTC, 100_600);
  await preview.advanceClock(3 * MINUTE_MS);
  await preview.setPrice(BTC, 101_200);
  await expect(notification).toContainText("BTC +1.20% in 5 min");
  await expect(preview.getText(/^Last sent/)).toBeVisible();

  // A further move and a new registration both fall inside the cooldown.
  await preview.setPrice(BTC, 103_000);
  await preview.advanceClock(2 * MINUTE_MS);
  await preview.showScreen("Home Screen");
  await Promise.all([waitForAlertRegistration(page, 2), preview.showScreen("Skerry")]);
  await preview.advanceClock(2 * MINUTE_MS);
  // The ETH notification shows that the relay has evaluated the rules since then.
  await preview.setPrice(ETH, 2100);
  await expect(notification).toContainText("ETH +5.00%");

  expect(pushes.map(({ payload }) => payload.body)).toEqual([
    { type: "alert", tickerId: BTC },
    { type: "alert", tickerId: ETH },
  ]);
});

test("a Lock Screen notification describes the move and opens its ticker", async ({
  page,
  preview,
}) => {
  const notification = preview.phone.getByTestId("notification");
  await preview.setPrice(ETH, 2000);
  await preview.advanceClock(20 * MINUTE_MS);
  await Promise.all([
    waitForAlertRegistration(page, 1),
    preview.openApp({
      tickerIds: [ETH],
      stores: { alertRules: { rules: [buildAlertRule(ETH)] } },
      systemStorage: buildNotificationStorage("granted"),
    }),
  ]);
  await preview.showScreen("Lock Screen");

  await preview.setPrice(ETH, 1930);

  await expect(notification).toContainText("ETH −3.50% in 15 min");
  await expect(notification).toContainText("$1,930.00");
  await notification.click();
  await expect(page).toHaveURL(/\/ticker\/crypto(:|%3A)ETH$/);
});

test("a tap that launches the app opens its ticker above the watchlist", async ({
  page,
  preview,
}) => {
  const pendingTap = { data: { type: "alert", tickerId: ETH } };

  await preview.openApp({
    tickerIds: [ETH],
    systemStorage: buildNotificationStorage("granted", { pendingTap }),
  });

  await expect(page).toHaveURL(/\/ticker\/crypto(:|%3A)ETH$/);
  await preview.getButton("Back").click();
  await expect(preview.getWatchlistRow(ETH)).toBeVisible();
});

test("Create alert adds an unwatched ticker and saves a rule for it", async ({ preview }) => {
  await preview.openApp({
    path: "/ticker/crypto%3AETH",
    tickerIds: [BTC],
    systemStorage: buildNotificationStorage("granted"),
  });

  await preview.getButton("Create alert").click();
  await preview.getButton("Add and continue").click();
  await preview.getButton("Save alert").click();

  await expect(preview.getText("ETH ±3% in 15 min")).toBeVisible();
});
