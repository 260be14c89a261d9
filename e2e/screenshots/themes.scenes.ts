import { COLOR_THEMES } from "@/constants/palettes";
import { expect } from "../support/fixtures";
import { scene } from "./scene";

scene("color themes", async ({ preview, capture }) => {
  await preview.openApp({ hasSampleData: true });
  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText("%");

  for (const colorTheme of COLOR_THEMES.slice(1)) {
    await preview.openTab("Settings");
    await preview.app.getByRole("radio", { name: colorTheme }).click();
    await preview.getButton("Island").click();
    await capture(`theme-${colorTheme}-island-settings`);
    await preview.getButton("Back").click();
    await preview.openTab("Watchlist");
    await capture(`theme-${colorTheme}-watchlist`);
  }
});
