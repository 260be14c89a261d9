import { readFile } from "node:fs/promises";
import { chooseBackupFile } from "./support/backup";
import { expect, test } from "./support/fixtures";
import { startIsland } from "./support/island";
import type { Preview } from "./support/preview";

async function resetAllData(preview: Preview) {
  await preview.getButton("Reset all data").click();
  await preview.getButton("Erase everything").click();
  await expect(preview.getButton("Skip")).toBeVisible();
}

test("a backup exported before a reset restores the watchlist", async ({ preview, page }) => {
  await preview.openApp({ path: "/settings", tickerIds: ["crypto:ETH"] });
  await preview.getButton("Export and import").click();
  const download = page.waitForEvent("download");
  await preview.getButton(/Export backup/).click();
  const backupText = await readFile(await (await download).path(), "utf8");
  await preview.getButton("Back").click();

  await resetAllData(preview);
  await preview.getButton("Skip").click();
  await preview.phone.getByRole("button", { name: "Allow", exact: true }).click();
  await expect(preview.getText("Add your first ticker")).toBeVisible();

  await preview.openTab("Settings");
  await preview.getButton("Export and import").click();
  await chooseBackupFile(preview, backupText);
  await preview.getButton("Replace my data").click();
  await preview.getButton("Back").click();
  await preview.openTab("Watchlist");
  await expect(preview.getWatchlistRow("crypto:ETH")).toContainText("%");
});

test("a reset deletes the registration once the relay is reachable", async ({ preview, page }) => {
  await preview.openApp({ tickerIds: ["crypto:BTC"] });
  await startIsland(preview);
  await preview.setFault("relay", "offline");
  await preview.openTab("Settings");
  await resetAllData(preview);

  const deletion = page.waitForResponse(
    (response) => response.request().method() === "DELETE" && response.ok(),
  );
  await preview.setFault("relay", "none");
  await preview.advanceClock(60_000);
  expect((await deletion).status()).toBe(204);
});
