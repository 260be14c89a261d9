import type { Plan } from "../plan";
import { buildPlanText } from "../planText";

function buildPlan(id: Plan["id"], price: number, trial: Plan["trial"] = null): Plan {
  return { id, price, trial, displayPrice: `$${price}`, currency: "USD" };
}

const monthly = buildPlan("monthly", 4.99);
const yearly = buildPlan("yearly", 29.99);

it("states the trial length, the price after it and the automatic renewal", () => {
  const plan = buildPlan("weekly", 1.99, { unit: "week", count: 1 });
  expect(buildPlanText(plan, [plan], "en-US").renewalTerms).toMatch(
    /^1 week free, then \$1\.99 a week\. Renews automatically/,
  );
});

it.each([
  [{ unit: "day", count: 7 }, "1 week free, then billed weekly"],
  [{ unit: "day", count: 3 }, "3 days free, then billed weekly"],
  [{ unit: "month", count: 1 }, "1 month free, then billed weekly"],
] as const)("describes a trial of %j", (trial, expected) => {
  const plan = buildPlan("weekly", 1.99, trial);
  expect(buildPlanText(plan, [plan], "en-US").detail).toBe(expected);
});

it("mentions nothing free when the plan has no trial", () => {
  const plan = buildPlan("weekly", 1.99);
  expect(JSON.stringify(buildPlanText(plan, [plan], "en-US"))).not.toMatch(/free|trial/i);
});

it("puts the billed price, not the monthly equivalent, on the yearly button", () => {
  expect(buildPlanText(yearly, [monthly, yearly], "en-US")).toMatchObject({
    detail: "$2.50 a month, billed yearly",
    buttonLabel: "Subscribe for $29.99 a year",
  });
});

it("rounds the yearly savings down", () => {
  expect(buildPlanText(yearly, [monthly, yearly], "en-US").badge).toBe("Save 49%");
});

it.each([
  ["the monthly plan is missing", [yearly]],
  ["twelve months cost less", [buildPlan("monthly", 1.99), yearly]],
])("claims no savings when %s", (_, plans) => {
  expect(buildPlanText(yearly, plans, "en-US").badge).toBeUndefined();
});

it("shows the monthly equivalent in yen without a fraction", () => {
  const plan = { ...yearly, price: 4000, currency: "JPY" };
  expect(buildPlanText(plan, [plan], "en-US").detail).toBe("¥333 a month, billed yearly");
});
