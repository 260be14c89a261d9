import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { GATEWAY_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { startIsland } from "./support/island";
import { chooseCsvFile } from "./support/portfolio";
import type { Preview } from "./support/preview";

/** Collects the URL, headers and body of every request, and every WebSocket frame sent. */
function recordTraffic(page: Page) {
  const messages: { url: string; text: string }[] = [];
  page.on("request", (request) => {
    const url = decodeURIComponent(request.url());
    const headers = JSON.stringify(request.headers());
    messages.push({ url, text: [url, headers, request.postData()].join("\n") });
  });
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) =>
      messages.push({ url: socket.url(), text: `${socket.url()}\n${payload}` }),
    ),
  );
  /** Returns the distinct services, such as "yahoo", that received a match of `pattern`. */
  return (pattern: RegExp) => {
    const { host } = new URL(GATEWAY_URL);
    const recipients = messages
      .filter(({ text }) => pattern.test(text))
      .map(({ url }) => (url.includes(host) ? new URL(url).pathname.split("/")[1] : url));
    return [...new Set(recipients)];
  };
}

async function fillLotForm(preview: Preview, symbol: string, fields: Record<string, string>) {
  await preview.getButton("Add holding").click();
  const sheet = preview.app.getByRole("dialog");
  await sheet.getByRole("searchbox").fill(symbol);
  await sheet.getByText(symbol, { exact: true }).first().click();
  for (const [label, text] of Object.entries(fields)) await sheet.getByLabel(label).fill(text);
}

test("acceptance check 8: holdings show their P/L and are in no request or frame", async ({
  preview,
}) => {
  const findRecipients = recordTraffic(preview.page);
  await preview.setPrice("mkt:MSFT", 110);
  await preview.openApp({ path: "/portfolio", tickerIds: ["crypto:BTC"] });

  await fillLotForm(preview, "MSFT", { Quantity: "2", "Cost per unit": "100", Note: "heirloom" });
  await preview.getButton("Save holding").click();
  await expect(preview.app.getByTestId("position-mkt:MSFT")).toContainText("+$20.00 (+10.00%)");

  await preview.getButton("Manage holdings").click();
  await preview.getButton(/Import from CSV/).click();
  await chooseCsvFile(preview, "symbol,quantity,cost,date\nDOGE,731.90417,0.0864213,2019-03-17");
  await preview.app.getByRole("checkbox", { name: "Coin (Dogecoin)" }).click();
  await preview.getButton("Import 1 lot").click();
  await expect(preview.app.getByTestId("position-crypto:DOGE")).toContainText("%");

  await preview.openTab("Watchlist");
  await startIsland(preview);

  expect(findRecipients(/activityToken/)).toEqual(["relay"]);
  expect(findRecipients(/MSFT/)).toEqual(["yahoo"]);
  expect(findRecipients(/DOGE/)).toEqual(["coinbase"]);
  expect(findRecipients(/"subscribe".*DOGE/)).toEqual(["coinbase"]);
  expect(findRecipients(/731\.90417|0\.0864213|2019-03-17|heirloom/)).toEqual([]);
  expect(findRecipients(/quantity|costPerUnit|holdings|"lots"/i)).toEqual([]);
});

test("an exported file restores a deleted holding", async ({ preview }) => {
  const holdings = [buildHolding("mkt:VOD.L", ["100", "3", "2024-08-15", '=a, "b"'])];
  await preview.setPrice("mkt:VOD.L", 3.3705);
  await preview.openApp({ path: "/portfolio", stores: { holdings: { holdings } } });
  await preview.getButton("Manage holdings").click();
  await preview.getButton(/Export to CSV/).click();
  const download = preview.page.waitForEvent("download");
  await preview.getButton("Export 1 lot").click();
  const csv = await readFile(await (await download).path(), "utf8");

  await preview.getButton("Back").click();
  await preview.app.getByTestId("position-mkt:VOD.L").click();
  await preview.getButton("Delete holding").click();
  await preview.getButton("Delete").click();
  await preview.getButton("Import from CSV").click();
  await chooseCsvFile(preview, csv);
  await preview.getButton("Import 1 lot").click();

  await preview.app.getByTestId("position-mkt:VOD.L").click();
  await expect(preview.app.getByTestId("lot")).toHaveText(
    /100 at £3.00Aug 15, 2024£337.05.*=a, "b"/,
  );
});

test("the lock hides holdings after the app was in the background", async ({ preview }) => {
  const holdings = [buildHolding("mkt:AAPL", ["25", "189.4"])];
  const stores = { holdings: { holdings }, holdingsLock: { isEnabled: true } };
  await preview.openApp({ path: "/portfolio", stores });
  await expect(preview.getText("25 at $189.40")).toBeVisible();

  await preview.pressControl("Face ID: Cancelled");
  await preview.showScreen("Home Screen");
  await preview.showScreen("Skerry");
  await expect(preview.getText("Holdings are locked")).toBeVisible();
  await expect(preview.app.getByText("189.40")).toHaveCount(0);

  await preview.pressControl("Face ID: Succeeds");
  await preview.getButton("Unlock with Face ID").click();
  await expect(preview.getText("25 at $189.40")).toBeVisible();
});

test.describe("in UTC+3", () => {
  test.use({ timezoneId: "Europe/Istanbul" });

  test("a picked purchase date is the same in UTC−8", async ({ preview, browser, baseURL }) => {
    const holdings = [buildHolding("mkt:AAPL", ["1", "1", "2024-08-01"])];
    const path = "/portfolio/mkt%3AAAPL";
    await preview.openApp({ path, stores: { holdings: { holdings } } });
    await preview.app.getByTestId("lot").click();
    await preview.getButton(/^Purchase date/).click();
    await preview.getButton("August 15, 2024").click();
    await preview.getButton("Save lot").click();
    await expect(preview.app.getByTestId("lot")).toContainText("Aug 15, 2024");

    const storageState = await preview.page.context().storageState();
    const page = await browser.newPage({ baseURL, storageState, timezoneId: "Pacific/Pitcairn" });
    await page.goto(path);
    await expect(page.getByTestId("lot")).toContainText("Aug 15, 2024");
    await page.close();
  });
});
