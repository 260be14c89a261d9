import Big from "big.js";
import fc from "fast-check";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { EMPTY_SPLIT_FORM, parseSplitForm } from "../splitForm";
import { splitLots } from "../splitLots";
import { valueLot } from "../valuation";

const buildLots = (...lots) => buildHolding("mkt:AAPL", ...lots).lots;

test("a 1-for-2 split turns 10 shares at 90 into 5 at 180 with no P/L at 180", () => {
  const [lot] = splitLots(buildLots(["10", "90"]), { newCount: "1", oldCount: "2" });
  expect([lot.quantity, lot.costPerUnit]).toEqual(["5", "180"]);
  expect(valueLot(lot, 180).profit.toFixed()).toBe("0");
});

test("leaves lots bought on or after the effective date unchanged", () => {
  const lots = buildLots(["1", "1", "2024-06-09"], ["1", "1", "2024-06-10"], ["1", "1"]);
  const changedLots = splitLots(lots, {
    newCount: "2",
    oldCount: "1",
    effectiveDate: "2024-06-10",
  });
  expect(changedLots.map((lot) => lot.id)).toEqual([lots[0].id, lots[2].id]);
});

test("any split keeps the total cost to far less than a cent", () => {
  const count = fc.integer({ min: 1, max: 1000 }).map(String);
  fc.assert(
    fc.property(count, count, count, count, (quantity, cost, newCount, oldCount) => {
      const [lot] = splitLots(buildLots([quantity, cost]), { newCount, oldCount });
      const difference = Big(lot.quantity).times(lot.costPerUnit).minus(Big(quantity).times(cost));
      expect(difference.abs().toNumber()).toBeLessThan(1e-9);
    }),
    { seed: 5 },
  );
});

test.each([
  [{ newCount: "0" }, { newCount: "Quantity must be more than 0" }],
  [{ newCount: "1" }, { newCount: "Enter two different numbers" }],
  [{ newCount: "999999999999999" }, { newCount: "This ratio is too large" }],
  [
    { newCount: "2", effectiveDate: "2020-01-01" },
    { effectiveDate: "No lot was bought before this date" },
  ],
])("refuses the split form %j", (fields, errors) => {
  const lots = buildLots(["10", "90", "2024-01-01"]);
  expect(parseSplitForm({ ...EMPTY_SPLIT_FORM, ...fields }, lots, "en-US")).toEqual({ errors });
});
