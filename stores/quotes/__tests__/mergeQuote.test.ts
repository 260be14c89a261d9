import { DAY_MS } from "@/core/time/clock";
import { buildQuote, TEST_START_MS } from "@/dev/testing/buildQuote";
import { mergeQuote } from "../mergeQuote";

const quoteWithoutSeries = buildQuote("mkt:AAPL", { price: 125, dayOpen: null, changePct: null });

it("measures a new price against the stored day open of the same day", () => {
  expect(mergeQuote(quoteWithoutSeries, buildQuote("mkt:AAPL"), 0).changePct).toBe(25);
});

it("does not use the day open of an earlier day", () => {
  const stored = buildQuote("mkt:AAPL", { updatedAt: TEST_START_MS - DAY_MS });
  expect(mergeQuote(quoteWithoutSeries, stored, 0).changePct).toBeNull();
});
