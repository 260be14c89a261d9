import { MINUTE_MS } from "@/core/time/clock";
import { expect } from "../support/fixtures";
import { scene } from "./scene";

scene("widgets", async ({ preview, capture }) => {
  const selectOption = (name: string) =>
    preview.phone.getByRole("radio", { name, exact: true }).click();
  const scrollToWidget = (testId: string) =>
    preview.phone
      .getByTestId(testId)
      .evaluate((element) => element.scrollIntoView({ block: "center" }));

  await preview.openApp();
  await preview.showScreen("Home Screen");
  await capture("widgets-empty");
  await preview.pressControl("Show placeholders");
  await capture("widgets-placeholder");

  await preview.showScreen("Skerry");
  await preview.pressControl("Load sample data");
  await expect(preview.getWatchlistRow("mkt:VOD.L")).toContainText("%");
  await preview.showScreen("Home Screen");
  await preview.pressControl("Run background refresh");
  await expect(preview.phone.getByTestId("NewsWidget-systemSmall")).not.toContainText("No news");
  await capture("widgets-small");
  await scrollToWidget("ChartWidget-systemMedium");
  await capture("widgets-medium");
  await scrollToWidget("WatchlistWidget-systemLarge");
  await capture("widgets-large-watchlist");
  await scrollToWidget("NewsWidget-systemLarge");
  await capture("widgets-large-news");

  await scrollToWidget("TickerWidget-systemSmall");
  await preview.advanceClock(20 * MINUTE_MS);
  await capture("widgets-dimmed");
  await preview.pressControl("Run background refresh");
  await selectOption("Tinted");
  await capture("widgets-tinted");
  await selectOption("StandBy");
  await capture("widgets-standby");
  await selectOption("Lock Screen");
  await capture("widgets-lock-screen");
});

scene("widget settings", async ({ preview, capture }) => {
  await preview.openApp({ path: "/settings/widgets" });
  await capture("widget-settings-empty");
  await preview.pressControl("Load sample data");
  await expect(preview.getText(/%$/)).toHaveCount(4);
  await capture("widget-settings");
  await preview.getText(/^Widgets update when/).scrollIntoViewIfNeeded();
  await capture("widget-settings-kinds");
});
