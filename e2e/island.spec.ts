import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { expect, test } from "./support/fixtures";
import {
  advanceToNextNoon,
  fetchRelayIslandState,
  getLockScreenActivity,
  recordPushTimesMs,
  startIsland,
} from "./support/island";

const BTC = ["crypto:BTC"];
const PRICE = /\d{2},\d{3}/;
const CLOCK_TIME = /\d\d:\d\d/;
const PAYWALL_TEXT = "You have used today's 5 free minutes.";

test("acceptance check 3: with change only, the pill shows only the change", async ({
  preview,
}) => {
  await preview.openApp({ tickerIds: BTC });
  await startIsland(preview);
  await expect(preview.island).toContainText(PRICE);

  await preview.openTab("Settings");
  await preview.getButton(/^Island/).click();
  const registration = preview.page.waitForResponse(
    (response) => response.request().method() === "PUT",
  );
  await preview.app.getByRole("radio", { name: "Change only" }).click();
  await registration;
  await preview.showScreen("Home Screen");
  await preview.advanceClock(10 * SECOND_MS);

  await expect(preview.island).toHaveText(/^BTC[+−]?[\d.]+%$/);
});

test("acceptance check 4: Lock Screen prices change every 10 s for a minute", async ({
  preview,
}) => {
  const pushTimesMs = recordPushTimesMs(preview);
  await preview.openApp({ tickerIds: BTC });
  await startIsland(preview);
  await preview.showScreen("Lock Screen");
  await expect.poll(() => pushTimesMs.length).toBeGreaterThan(0);
  const price = getLockScreenActivity(preview).getByText(/^\$[\d,.]+$/);

  for (let updateCount = 0; updateCount < 6; updateCount++) {
    const previousPrice = await price.innerText();
    // The last seconds pass in real time, so that the relay's schedule decides when it pushes.
    const remainingMs = Math.max(...pushTimesMs) + 8.5 * SECOND_MS - (await preview.getNowMs());
    await preview.advanceClock(Math.max(remainingMs, 0));
    await expect(price).not.toHaveText(previousPrice);
  }

  // Timestamps are whole seconds, and a busy machine can delay a single push.
  const gapsSec = pushTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - pushTimesMs[index]) / SECOND_MS);
  const medianGapSec = gapsSec.toSorted((a, b) => a - b)[Math.floor(gapsSec.length / 2)];
  expect(medianGapSec).toBe(10);
  expect(Math.max(...gapsSec)).toBeLessThanOrEqual(13);
});

test("acceptance check 5: airplane mode dims the island, and it recovers", async ({ preview }) => {
  await preview.openApp({ tickerIds: BTC });
  await startIsland(preview);
  await expect(preview.island).toContainText("%");

  await preview.setAirplaneMode(true);
  await expect(preview.island).toContainText(CLOCK_TIME);
  await expect(preview.island.locator('[style*="opacity: 0.55"]').first()).toBeVisible();

  await preview.setAirplaneMode(false);
  await preview.advanceClock(10 * SECOND_MS);
  await expect(preview.island).toContainText("%");
  await expect(preview.island.locator('[style*="opacity: 0.55"]')).toHaveCount(0);
});

test("acceptance check 5: with the app closed, the bar empties and then iOS dims", async ({
  preview,
}) => {
  await preview.openApp({ tickerIds: BTC });
  await startIsland(preview);
  await expect(preview.island).toContainText("%");
  await preview.showScreen("Home Screen");
  await preview.setAirplaneMode(true);

  await preview.advanceClock(30 * SECOND_MS);
  await expect(preview.island.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "0");

  await preview.showScreen("Lock Screen");
  await preview.advanceClock(90 * SECOND_MS);
  await expect(getLockScreenActivity(preview)).toContainText(/Not live · last price \d\d:\d\d/);
});

test("acceptance check 6: the island ends at the free limit, and the Paywall shows once", async ({
  preview,
}) => {
  await advanceToNextNoon(preview);
  await preview.openApp({ tickerIds: BTC });
  await preview.pressControl("Free time: 10 s");
  await expect(preview.getText(/0:10 free left today/)).toBeVisible();
  await startIsland(preview);
  await preview.showScreen("Lock Screen");
  await expect(getLockScreenActivity(preview)).toBeVisible();

  await preview.advanceClock(10 * SECOND_MS);
  await expect(getLockScreenActivity(preview)).toBeHidden();
  await preview.showScreen("Skerry");
  await expect(preview.getText(PAYWALL_TEXT)).toBeVisible();

  await preview.getButton("Close").click();
  await preview.showScreen("Lock Screen");
  await preview.showScreen("Skerry");
  await expect(preview.getText("Free time is up")).toBeVisible();
  await expect(preview.getText(PAYWALL_TEXT)).toBeHidden();
});

test("acceptance check 7: five minutes are available again after midnight", async ({ preview }) => {
  await advanceToNextNoon(preview);
  await preview.openApp({ tickerIds: BTC });
  await preview.pressControl("Free time: None");
  await preview.getButton("Start Island").click();
  await expect(preview.getText(PAYWALL_TEXT)).toBeVisible();
  await preview.getButton("Close").click();

  await preview.pressControl("Past midnight");
  await expect(preview.getText(/5:00 free left today/)).toBeVisible();
  await startIsland(preview);
});

test("an island dismissed after 60 s restarts an hour later with about 4 minutes left", async ({
  preview,
}) => {
  await advanceToNextNoon(preview);
  await preview.openApp({ tickerIds: BTC });
  const firstRegistration = await startIsland(preview);
  await preview.showScreen("Lock Screen");
  await preview.advanceClock(MINUTE_MS);
  const unregistration = preview.page.waitForResponse(/unregister-token/);
  await preview.pressControl("Dismiss activity");
  await unregistration;
  await preview.advanceClock(HOUR_MS);
  await expect.poll(() => fetchRelayIslandState(preview, firstRegistration)).toBe("ended");

  await preview.showScreen("Skerry");
  await expect(preview.getText(/(4:00|3:[345]\d) free left today/)).toBeVisible();
  const { activityToken } = await startIsland(preview, "Restart island");
  expect(activityToken).not.toBe(firstRegistration.activityToken);
});

test("a double tap starts the island, which rotates on after a relaunch", async ({ preview }) => {
  await preview.openApp({ tickerIds: ["crypto:BTC", "crypto:ETH"] });
  await preview.getButton("Start Island").dblclick();
  await expect(preview.getText("Island is live")).toBeVisible();

  await preview.page.reload();
  await expect(preview.getText("Island is live")).toBeVisible();
  await preview.showScreen("Home Screen");
  const nextSymbol = (await preview.island.innerText()).includes("BTC") ? "ETH" : "BTC";
  await preview.advanceClock(10 * SECOND_MS);
  await expect(preview.island).toContainText(nextSymbol);
});
