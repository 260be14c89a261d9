import { buildHolding } from "@/dev/sampleData/buildHolding";
import { expect } from "../support/fixtures";
import { chooseCsvFile } from "../support/portfolio";
import { scene } from "./scene";

scene("portfolio", async ({ preview, capture }) => {
  await preview.openApp({ path: "/portfolio" });
  await capture("portfolio-empty");

  await preview.pressControl("Load sample data");
  await expect(preview.app.getByTestId("portfolio-total")).toContainText(/Today [+−]/);
  await capture("portfolio");

  await preview.getButton("Hide balances").click();
  await capture("portfolio-hidden");
  await preview.getButton("Show balances").click();

  await preview.getButton("Add holding").click();
  await capture("portfolio-add-search");
  await preview.app.getByRole("dialog").getByText("VOD.L").click();
  await preview.app.getByLabel("Quantity").fill("1,2,3");
  await preview.getButton("Save holding").click();
  await capture("portfolio-add-errors");
  await preview.app.getByLabel("Quantity").fill("500");
  await preview.getButton("Use the current price").click();
  await preview.getButton("Purchase date: Optional").click();
  await capture("portfolio-add-date");
  await preview.getButton("Close").click();
  await preview.getButton("Discard").click();

  await preview.app.getByTestId("position-mkt:AAPL").click();
  await capture("portfolio-holding");
  await preview.app.getByTestId("lot").last().click();
  await capture("portfolio-edit-lot");
  await preview.getButton("Close").click();
  await preview.getButton("Record split").click();
  await preview.app.getByLabel("New shares").fill("4");
  await capture("portfolio-split");
  await preview.getButton("Close").click();
  await preview.getButton("Discard").click();
  await preview.getButton("Back").click();

  await preview.setAirplaneMode(true);
  await expect(preview.getText("Last known prices")).toBeVisible();
  await capture("portfolio-offline");

  await preview.getButton("Manage holdings").click();
  await preview.app.getByRole("switch", { name: "Lock with Face ID" }).click();
  await capture("portfolio-manage");
  await preview.getButton(/Export to CSV/).click();
  await capture("portfolio-export");
  await preview.getButton("Close").click();
  await preview.getButton("Back").click();

  await preview.pressControl("Face ID: Cancelled");
  await preview.showScreen("Home Screen");
  await preview.showScreen("Skerry");
  await capture("portfolio-locked");
});

scene("portfolio extremes", async ({ preview, capture }) => {
  const delisted = buildHolding("mkt:MSFT", ["12", "40"]);
  delisted.ticker = { ...delisted.ticker, id: "mkt:GONE", symbol: "GONE", name: "Gone Inc." };
  const holdings = [
    buildHolding("crypto:BTC", ["146.12345678", "1234567.89"]),
    buildHolding("crypto:SHIB", ["1250000000", "0.00000012"]),
    buildHolding("mkt:GRID", ["3", "0", undefined, "A gift from my grandmother, ".repeat(5)]),
    delisted,
    buildHolding("mkt:7203.T", ["100", "2650"]),
    buildHolding("mkt:JPY=X", ["2000", "149.5"]),
  ];
  await preview.setFault("yahoo", "slow");
  await preview.setFault("coinbase", "slow");
  await preview.openApp({ path: "/portfolio", stores: { holdings: { holdings } } });
  await capture("portfolio-loading");
  await preview.setFault("yahoo", "none");
  await preview.setFault("coinbase", "none");
  await expect(preview.getText("Leaves out 1 holding with no price")).toBeVisible({
    timeout: 45_000,
  });
  await capture("portfolio-extremes");
  await preview.app.getByTestId("position-mkt:GRID").click();
  await capture("portfolio-holding-zero-cost");
  await preview.getButton("Show chart").click();
  await preview.getText("Your holding").scrollIntoViewIfNeeded();
  await capture("portfolio-ticker-card");
});

scene("portfolio import", async ({ preview, capture }) => {
  await preview.openApp({ path: "/portfolio/import" });
  await capture("portfolio-import");

  await chooseCsvFile(preview, "Name,Value\nApple,3");
  await capture("portfolio-import-refused");

  const lines = [
    "Ticker;Shares;Price;Date",
    "AAPL;25;189,40;05/06/2024",
    "BTC;0,42;61.250,00;",
    "LTC;12;34,10;",
    "VOD.L;1200;76;",
    "MSFT;ten;402;",
    "NOPE;1;1;",
  ];
  await preview.setAirplaneMode(true);
  await chooseCsvFile(preview, lines.join("\n"));
  await expect(preview.getButton("Try again")).toBeVisible();
  await capture("portfolio-import-offline");
  await preview.setAirplaneMode(false);
  await expect(async () => {
    await preview.getButton("Try again").click();
    await expect(preview.getButton("All coins")).toBeVisible({ timeout: 2000 });
  }).toPass();
  await capture("portfolio-import-questions");

  await preview.app.getByRole("checkbox", { name: "Jun 5, 2024" }).click();
  await preview.getButton("All coins").click();
  await preview.app.getByRole("checkbox", { name: "76 pence" }).click();
  await preview.page.mouse.wheel(0, 2000);
  await capture("portfolio-import-review");
});
