import { formatAlertCondition, formatLastFired, formatTriggerPrices } from "../formatAlertRule";

describe("formatAlertCondition", () => {
  it.each([
    ["crypto:BTC", 3, "en-US", "BTC ±3% in 15 min"],
    ["mkt:^GSPC", 1.25, "de-DE", "S&P 500 ±1,25% in 15 min"],
  ])("formats %s at %d percent in %s", (tickerId, thresholdPct, locale, expectedText) => {
    expect(formatAlertCondition({ tickerId, thresholdPct, windowMin: 15 }, locale)).toBe(
      expectedText,
    );
  });
});

describe("formatLastFired", () => {
  const firedAt = Date.UTC(2027, 0, 13, 4, 12);
  const nowMs = Date.UTC(2027, 0, 13, 17);

  it("says today on the same local day", () => {
    expect(formatLastFired(firedAt, nowMs, 60)).toBe("Last sent today at 05:12");
  });

  it("names the date on an earlier local day", () => {
    expect(formatLastFired(firedAt, nowMs, -300)).toBe("Last sent Jan 12, 23:12");
  });
});

describe("formatTriggerPrices", () => {
  it("states the price in both directions", () => {
    expect(formatTriggerPrices({ price: 231.46, precision: 2 }, 1.5, "en-US")).toBe(
      "From 231.46, that is above 234.93 or below 227.99.",
    );
  });

  it("keeps the significant digits of a small price", () => {
    expect(formatTriggerPrices({ price: 0.00001462, precision: 8 }, 10, "en-US")).toBe(
      "From 0.00001462, that is above 0.00001608 or below 0.00001316.",
    );
  });
});
