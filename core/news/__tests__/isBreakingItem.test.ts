import { isBreakingItem, MAX_BREAKING_AGE_MS } from "../isBreakingItem";

test.each([
  ["feed", "Rates fall", true],
  ["titlePrefix", "BREAKING: Rates fall", true],
  ["titlePrefix", "Gold is breaking: out of its range", false],
  ["titlePrefix", "Breaking down the jobs report", false],
  [undefined, "Breaking: Rates fall", false],
] as const)("with the signal %s, %j is breaking: %s", (breakingSignal, title, isExpected) => {
  expect(isBreakingItem({ title, publishedAt: 0 }, { breakingSignal }, 0)).toBe(isExpected);
});

test.each([
  [0, MAX_BREAKING_AGE_MS, true],
  [0, MAX_BREAKING_AGE_MS + 1, false],
  [null, 0, false],
])("an item with publishedAt %s is breaking at nowMs %d: %s", (publishedAt, nowMs, isExpected) => {
  expect(
    isBreakingItem({ title: "Rates fall", publishedAt }, { breakingSignal: "feed" }, nowMs),
  ).toBe(isExpected);
});
