import { DAY_MS, MINUTE_MS } from "../../time/clock";
import { isQuoteStale } from "../isQuoteStale";
import { NOW_MS } from "./priceTestSupport";

test.each([
  { isMarketClosed: false, ageMs: 29_999, expected: false },
  { isMarketClosed: false, ageMs: 30_000, expected: true },
  { isMarketClosed: false, ageMs: -DAY_MS, expected: true },
  { isMarketClosed: true, ageMs: 29 * MINUTE_MS, expected: false },
  { isMarketClosed: true, ageMs: 3 * DAY_MS, expected: true },
])("returns $expected at age $ageMs ms when isMarketClosed is $isMarketClosed", (row) => {
  const quote = { updatedAt: NOW_MS - row.ageMs, isMarketClosed: row.isMarketClosed };
  expect(isQuoteStale(quote, NOW_MS)).toBe(row.expected);
});
