import { expect, type Locator } from "@playwright/test";
import type { Preview } from "./preview";

/** Starts the island from the Watchlist, and returns the token that the relay accepted. */
export async function startIsland(preview: Preview, buttonName = "Start Island"): Promise<string> {
  const registration = preview.page.waitForResponse(
    (response) => response.ok() && /activityToken/.test(response.request().postData() ?? ""),
  );
  await preview.getButton(buttonName).click();
  const { activityToken } = (await registration).request().postDataJSON();
  await expect(preview.getText("Island is live")).toBeVisible();
  return activityToken;
}

export function getLockScreenActivity(preview: Preview): Locator {
  return preview.phone.getByTestId("lock-screen-activity");
}
