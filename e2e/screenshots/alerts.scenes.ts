import { HOUR_MS } from "@/core/time/clock";
import { expect } from "../support/fixtures";
import {
  buildAlertRule,
  buildNotificationStorage,
  waitForAlertRegistration,
} from "../support/notifications";
import { scene } from "./scene";

const TICKER_IDS = ["crypto:BTC", "crypto:ETH", "mkt:AAPL", "mkt:NVDA", "mkt:^GSPC", "crypto:SHIB"];

scene("onboarding", async ({ preview, capture }) => {
  await preview.openApp({ isFirstLaunch: true });
  await capture("onboarding-island");
  await preview.getButton("Continue").click();
  await capture("onboarding-alerts");
  await preview.getButton("Continue").click();
  await capture("onboarding-privacy");
  await preview.getButton("Get started").click();
  await capture("onboarding-permission");
});

scene("alerts without tickers", async ({ preview, capture }) => {
  await preview.openApp({ path: "/settings/alerts" });
  await capture("alerts-no-tickers");
});

scene("alert form", async ({ preview, capture }) => {
  await preview.openApp({
    path: "/settings/alerts",
    tickerIds: TICKER_IDS,
    systemStorage: buildNotificationStorage("granted"),
  });
  await capture("alerts-empty");

  await preview.getButton("Create alert").click();
  await preview.app.getByRole("checkbox", { name: "AAPL" }).click();
  await preview.app.getByLabel("Moves by").fill("1.5");
  await expect(preview.getText(/^From /)).toBeVisible();
  await capture("alerts-form");

  await preview.app.getByLabel("Moves by").fill("75");
  await preview.app.getByLabel("Within").fill("0");
  await preview.getButton("Save alert").click();
  await capture("alerts-form-errors");
});

scene("alert list", async ({ page, preview, capture }) => {
  const nowMs = await preview.getNowMs();
  const rules = [
    buildAlertRule("crypto:BTC", { lastFiredAt: nowMs - HOUR_MS }),
    buildAlertRule("mkt:NVDA", { thresholdPct: 2, windowMin: 30 }),
    buildAlertRule("mkt:^GSPC", {
      thresholdPct: 1.25,
      windowMin: 240,
      lastFiredAt: nowMs - 50 * HOUR_MS,
    }),
    buildAlertRule("crypto:ETH", { thresholdPct: 5, windowMin: 60, enabled: false }),
  ];
  await Promise.all([
    waitForAlertRegistration(page, 3),
    preview.openApp({
      path: "/settings/alerts",
      tickerIds: TICKER_IDS,
      stores: { alertRules: { rules } },
      systemStorage: buildNotificationStorage("granted"),
    }),
  ]);
  await capture("alerts");

  await preview.getButton(/^BTC/).click();
  await capture("alerts-edit");
  await preview.getButton("Delete").click();
  await capture("alerts-delete");
  await preview.getButton("Cancel").click();
  await preview.getButton("Close").click();

  await preview.sendControl("move-price", { tickerId: "crypto:BTC", changePct: 4 });
  await expect(preview.phone.getByTestId("notification")).toBeVisible();
  await capture("alerts-notification");
  await preview.showScreen("Lock Screen");
  await capture("alerts-notification-lock-screen");
  await preview.pressControl("Clear notifications");

  await preview.setFault("relay", "offline");
  await preview.showScreen("Skerry");
  await expect(preview.getText(/^Can't update/)).toBeVisible();
  await capture("alerts-relay-unreachable");

  await preview.setAirplaneMode(true);
  await preview.pressControl("Permission: Denied");
  await capture("alerts-denied-offline");
});
