import { chooseBackupFile, SAMPLE_BACKUP_TEXT } from "../support/backup";
import { expect } from "../support/fixtures";
import { scene } from "./scene";

scene("paywall", async ({ preview, capture }) => {
  await preview.openApp({ path: "/settings", tickerIds: ["mkt:AAPL", "crypto:BTC"] });
  await preview.pressControl("App Store: slow");
  await preview.getButton(/See plans/).click();
  await capture("paywall-loading");

  await preview.pressControl("App Store: offline");
  await expect(preview.getText("Plans unavailable")).toBeVisible();
  await capture("paywall-unavailable");

  await preview.pressControl("App Store: normal");
  await preview.getButton("Try again").click();
  await capture("paywall");

  await preview.getButton("Restore purchases").click();
  await capture("paywall-nothing-to-restore");

  await preview.app.getByRole("radio", { name: "Yearly" }).click();
  await preview.pressControl("App Store: slow");
  await preview.getButton(/^Subscribe/).click();
  await capture("paywall-purchasing");

  await preview.pressControl("App Store: refused");
  await capture("paywall-failed");

  await preview.pressControl("App Store: pending");
  await preview.getButton(/^Subscribe/).click();
  await capture("paywall-pending");

  await preview.pressControl("Approve purchase");
  await expect(preview.getText("Yearly plan")).toBeVisible();
  await capture("paywall-pro");

  await preview.getButton("Done").click();
  await capture("settings-pro");
});

scene("paywall after the limit", async ({ preview, capture }) => {
  await preview.openApp({ path: "/paywall?reason=limit", tickerIds: ["crypto:BTC"] });
  await expect(preview.getButton("Start free week")).toBeVisible();
  await expect(preview.getText(/^[+−]?[\d.]+%$/)).toBeVisible();
  await capture("paywall-limit");
});

scene("settings", async ({ preview, capture }) => {
  await preview.openApp({ path: "/settings", hasSampleData: true });
  await capture("settings");

  for (const name of ["Privacy", "Data sources", "Disclaimer"]) {
    await preview.getButton(name).click();
    await capture(`settings-${name.toLowerCase().replace(" ", "-")}`);
    if (name === "Privacy") {
      await preview.getText("Apple").scrollIntoViewIfNeeded();
      await capture("settings-privacy-end");
    }
    await preview.getButton("Back").click();
  }

  await preview.getButton("Export and import").click();
  await capture("backup");
  await chooseBackupFile(preview, SAMPLE_BACKUP_TEXT.slice(0, 500));
  await capture("backup-refused");
  await preview.getButton("Cancel").click();
  await chooseBackupFile(preview, SAMPLE_BACKUP_TEXT);
  await capture("backup-preview");
  await preview.getButton("Close").click();
  await preview.getButton("Back").click();

  await preview.getButton("Reset all data").click();
  await capture("settings-reset");
});
