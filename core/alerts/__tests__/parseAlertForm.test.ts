import fc from "fast-check";
import { getAlertFormValues, parseAlertForm } from "../parseAlertForm";

const BTC = "crypto:BTC";
const PERCENT_RANGE_ERROR = "Choose between 0.5 and 50 percent";
const MINUTE_RANGE_ERROR = "Choose between 1 and 240 minutes";

function parseValues(values = {}, locale = "en-US") {
  return parseAlertForm(
    { tickerId: BTC, thresholdText: "3", windowText: "15", ...values },
    [BTC],
    locale,
  );
}

describe("parseAlertForm", () => {
  it.each([
    ["0.5", "1", 0.5, 1],
    ["50", "240", 50, 240],
  ])(
    "accepts the limits %s percent and %s min",
    (thresholdText, windowText, thresholdPct, windowMin) => {
      expect(parseValues({ thresholdText, windowText }).condition).toEqual({
        tickerId: BTC,
        thresholdPct,
        windowMin,
      });
    },
  );

  it.each([
    ["0.49", PERCENT_RANGE_ERROR],
    ["50.01", PERCENT_RANGE_ERROR],
    ["-3", PERCENT_RANGE_ERROR],
    ["", PERCENT_RANGE_ERROR],
    ["1.2.3", PERCENT_RANGE_ERROR],
    ["1.234", "Use at most two decimals"],
  ])("rejects the threshold %j", (thresholdText, expectedError) => {
    expect(parseValues({ thresholdText })).toEqual({
      condition: null,
      errors: { thresholdText: expectedError },
    });
  });

  it.each([
    ["0", MINUTE_RANGE_ERROR],
    ["241", MINUTE_RANGE_ERROR],
    ["", MINUTE_RANGE_ERROR],
    ["7.5", "Use whole minutes"],
  ])("rejects the window %j", (windowText, expectedError) => {
    expect(parseValues({ windowText })).toEqual({
      condition: null,
      errors: { windowText: expectedError },
    });
  });

  it("rejects a ticker that is not in the watchlist", () => {
    expect(parseValues({ tickerId: "crypto:ETH" })).toEqual({
      condition: null,
      errors: { tickerId: "Choose a ticker from your watchlist" },
    });
  });

  it("reads a decimal comma in de-DE", () => {
    expect(parseValues({ thresholdText: "1,5" }, "de-DE").condition?.thresholdPct).toBe(1.5);
  });

  it("returns the same condition when its form values are saved unchanged", () => {
    const conditions = fc.record({
      tickerId: fc.constant(BTC),
      thresholdPct: fc.integer({ min: 50, max: 5000 }).map((hundredths) => hundredths / 100),
      windowMin: fc.integer({ min: 1, max: 240 }),
    });
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "ar-EG");
    fc.assert(
      fc.property(conditions, locales, (condition, locale) => {
        expect(parseValues(getAlertFormValues(condition, locale), locale).condition).toEqual(
          condition,
        );
      }),
      { seed: 1 },
    );
  });
});
