import { expect, test } from "./support/fixtures";
import { dragRow } from "./support/watchlist";

const SEVEN_TICKER_IDS = [
  "crypto:BTC",
  "crypto:ETH",
  "crypto:SOL",
  "mkt:AAPL",
  "mkt:NVDA",
  "mkt:MSFT",
  "mkt:TSLA",
];

const getRows = (preview) => preview.app.getByTestId(/^watchlist-row-/);

test("acceptance check 1: a ticker added from the empty state shows a price within 15 s", async ({
  preview,
}) => {
  await preview.openApp();
  await expect(preview.getText("Add your first ticker")).toBeVisible();

  await preview.getButton("Search").click();
  await preview.app.getByRole("searchbox").fill("BTC");
  await expect(preview.getText("Popular")).toBeHidden();
  await preview.getButton("Add Bitcoin to watchlist").click();
  await preview.getButton("Done").click();

  await expect(preview.getWatchlistRow("crypto:BTC")).toContainText(/\$[\d,]+\.\d\d/, {
    timeout: 15_000,
  });
});

test("acceptance check 2: a seventh island toggle is refused", async ({ preview }) => {
  await preview.openApp({ tickerIds: SEVEN_TICKER_IDS });
  const toggle = preview.app.getByRole("switch", { name: "TSLA on island" });

  await toggle.click();

  await expect(preview.getText("Island holds up to 6")).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test("a long press and a drag reorder the rows", async ({ preview }) => {
  await preview.openApp({ tickerIds: SEVEN_TICKER_IDS.slice(0, 3) });
  await expect(preview.getWatchlistRow("crypto:BTC")).toContainText("%");

  await dragRow(preview, "crypto:BTC", { offsetY: 145, holdMs: 800 });

  await expect(getRows(preview)).toHaveText([/ETH/, /SOL/, /BTC/]);
});

test("a swipe reveals Remove, and Undo brings the row back", async ({ preview }) => {
  await preview.openApp({ tickerIds: SEVEN_TICKER_IDS.slice(0, 3) });
  await expect(preview.getWatchlistRow("crypto:ETH")).toContainText("%");

  await dragRow(preview, "crypto:ETH", { offsetX: -120 });
  await preview.getButton("Remove ETH").click();
  await expect(getRows(preview)).toHaveText([/BTC/, /SOL/]);
  await preview.getButton("Undo").click();

  await expect(getRows(preview)).toHaveText([/BTC/, /ETH/, /SOL/]);
});

test("an offline launch shows the last prices with their time", async ({ preview }) => {
  await preview.setPrice("crypto:SHIB", 0.00001462);
  await preview.openApp({ tickerIds: ["crypto:SHIB"] });
  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText("$0.00001462");

  await preview.setAirplaneMode(true);
  await expect(preview.getText("You're offline")).toBeVisible();
  await preview.page.reload();

  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText(/Updated .*\d\d:\d\d/);
  await expect(preview.getWatchlistRow("crypto:SHIB")).toContainText("$0.00001462");
});

test("a failed source leaves the other source's search results", async ({ preview }) => {
  await preview.setFault("coinbase", "offline");
  await preview.openApp({ path: "/search" });

  await preview.app.getByRole("searchbox").fill("gold");

  await expect(preview.getText("Crypto results unavailable")).toBeVisible();
  await expect(preview.getButton("Add SPDR Gold Shares to watchlist")).toBeVisible();
});
