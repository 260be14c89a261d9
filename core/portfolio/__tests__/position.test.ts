import { buildHolding } from "@/dev/sampleData/buildHolding";
import { getCachedPosition } from "../position";

const holding = buildHolding("mkt:AAPL", ["2", "100", "2027-01-13"]);

it("reuses the position of an unchanged holding", () => {
  expect(getCachedPosition(holding, "2027-01-13")).toBe(getCachedPosition(holding, "2027-01-13"));
});

it("sums the lots again on the next day", () => {
  getCachedPosition(holding, "2027-01-13");
  expect(getCachedPosition(holding, "2027-01-14").quantityBoughtToday.toString()).toBe("0");
});
