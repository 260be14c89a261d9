import { expect, test } from "./support/fixtures";

test("onboarding leads to the empty watchlist on the first launch only", async ({
  page,
  preview,
}) => {
  await preview.openApp({ isFirstLaunch: true });

  await preview.getButton("Continue").click();
  await expect(preview.app.getByRole("heading", { name: /Know the moment/ })).toBeInViewport({
    ratio: 1,
  });
  await preview.getButton("Continue").click();
  await preview.getButton("Get started").click();
  await preview.phone.getByRole("button", { name: "Allow", exact: true }).click();
  await expect(preview.getText("Add your first ticker")).toBeVisible();

  await page.reload();
  await expect(preview.getText("Add your first ticker")).toBeVisible();
});

test("the app works after Skip and a denied permission", async ({ preview }) => {
  await preview.openApp({ isFirstLaunch: true });

  await preview.getButton("Skip").click();
  await preview.phone.getByRole("button", { name: "Don’t Allow" }).click();
  await preview.openTab("Settings");
  await preview.getButton(/^Alerts/).click();

  await expect(preview.getButton(/Notifications are off.*Open Settings/)).toBeVisible();
});
