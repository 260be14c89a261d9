import fc from "fast-check";
import { addRunningTime, createFreeUsage, getFreeLimitAt, getFreeSecondsLeft } from "../freeUsage";

const EST = -300;
const EDT = -240;
const NOON = Date.parse("2027-03-13T12:00:00-05:00");
const MIDNIGHT = Date.parse("2027-03-14T00:00:00-05:00");

describe("getFreeSecondsLeft", () => {
  it("resets at local midnight and not before", () => {
    const usage = createFreeUsage(0, NOON, EST);
    expect(getFreeSecondsLeft(usage, MIDNIGHT - 1, EST)).toBe(0);
    expect(getFreeSecondsLeft(usage, MIDNIGHT, EST)).toBe(300);
  });

  it("resets once in the night that daylight saving starts", () => {
    const usage = addRunningTime(createFreeUsage(0, NOON, EST), MIDNIGHT, MIDNIGHT + 100_000, EST);
    expect(getFreeSecondsLeft(usage, Date.parse("2027-03-14T03:30:00-04:00"), EDT)).toBe(200);
  });

  it("does not reset when the date moves back", () => {
    expect(getFreeSecondsLeft(createFreeUsage(10, MIDNIGHT, EST), NOON, EST)).toBe(10);
  });
});

describe("getFreeLimitAt", () => {
  it("is the start plus the seconds left", () => {
    expect(getFreeLimitAt(createFreeUsage(10, NOON, EST), NOON, EST)).toBe(NOON + 10_000);
  });

  it("is five minutes after midnight for a run that reaches midnight", () => {
    const usage = createFreeUsage(120, NOON, EST);
    expect(getFreeLimitAt(usage, MIDNIGHT - 60_000, EST)).toBe(MIDNIGHT + 300_000);
  });
});

describe("addRunningTime", () => {
  it("counts only the time after midnight for a run across midnight", () => {
    const usage = createFreeUsage(120, NOON, EST);
    expect(addRunningTime(usage, MIDNIGHT - 60_000, MIDNIGHT + 45_000, EST)).toEqual({
      localDate: "2027-03-14",
      secondsUsed: 45,
    });
  });

  it("charges nothing to the next day when the limit ended the run before midnight", () => {
    const endMs = MIDNIGHT + 3_600_000;
    const usage = addRunningTime(createFreeUsage(30, NOON, EST), MIDNIGHT - 60_000, endMs, EST);
    expect(getFreeSecondsLeft(usage, endMs, EST)).toBe(300);
  });

  it("counts nothing when the clock moves back during a run", () => {
    const usage = createFreeUsage(120, NOON, EST);
    expect(addRunningTime(usage, NOON, NOON - 60_000, EST)).toEqual(usage);
  });

  it("keeps the limit time when a run is counted in two parts", () => {
    const startArbitrary = fc.integer({ min: MIDNIGHT - 400_000, max: MIDNIGHT + 100_000 });
    fc.assert(
      fc.property(fc.nat(300), startArbitrary, fc.nat(), (secondsLeft, startMs, offset) => {
        const usage = createFreeUsage(secondsLeft, NOON, EST);
        const limitAt = getFreeLimitAt(usage, startMs, EST);
        const splitMs = startMs + (offset % (limitAt - startMs + 1));
        const countedUsage = addRunningTime(usage, startMs, splitMs, EST);
        expect(getFreeLimitAt(countedUsage, splitMs, EST)).toBe(limitAt);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
