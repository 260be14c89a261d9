import fc from "fast-check";
import { formatClockTime, formatCountdown, formatRecentTime } from "../formatTime";

const NOW_MS = Date.parse("2027-01-13T17:00:00Z");

it("formats a time of the same local day as hh:mm", () => {
  expect(formatRecentTime(Date.parse("2027-01-13T14:38:00Z"), NOW_MS, -300)).toBe("09:38");
});

it("adds the date to a time of an earlier local day", () => {
  expect(formatRecentTime(Date.parse("2027-01-13T02:00:00Z"), NOW_MS, -300)).toBe("Jan 12, 21:00");
});

it("rounds a countdown up to the next second", () => {
  expect(formatCountdown(221.2)).toBe("3:42");
});

it("formats the same clock time as Date at any offset", () => {
  const offsetMin = fc.integer({ min: -720, max: 840 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), offsetMin, (timeMs, tzOffsetMin) => {
      const expected = new Date(timeMs + tzOffsetMin * 60_000).toISOString().slice(11, 16);
      expect(formatClockTime(timeMs, tzOffsetMin)).toBe(expected);
    }),
    { seed: 1 },
  );
});
