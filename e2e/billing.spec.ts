import { expect, test } from "./support/fixtures";

test("acceptance check 11: Restore activates Pro after a reinstall", async ({ preview }) => {
  await preview.openApp({ path: "/paywall" });
  await preview.getButton("Start free week").click();
  await expect(preview.getText("Welcome to Pro")).toBeVisible();

  await preview.pressControl("Reinstall app");
  await preview.getButton("Skip").click();
  await preview.phone.getByRole("button", { name: "Allow", exact: true }).click();
  await preview.openTab("Settings");
  await preview.getButton(/See plans/).click();
  await preview.getButton("Restore purchases").click();
  await preview.getButton("Done").click();

  await expect(preview.getText(/^Weekly · Free until/)).toBeVisible();
});
