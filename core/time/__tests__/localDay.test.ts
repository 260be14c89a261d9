import fc from "fast-check";
import { getLocalDate, getLocalMidnightMs } from "../localDay";

it("returns midnight at an offset that is not a whole hour", () => {
  expect(getLocalMidnightMs(Date.parse("2027-01-13T19:00:00Z"), 330)).toBe(
    Date.parse("2027-01-14T00:00:00+05:30"),
  );
});

it("returns the first millisecond of the local date", () => {
  const times = fc.integer({ min: 1e12, max: 2e12 });
  fc.assert(
    fc.property(times, fc.integer({ min: -720, max: 840 }), (nowMs, tzOffsetMin) => {
      const midnightMs = getLocalMidnightMs(nowMs, tzOffsetMin);
      const localDate = getLocalDate(nowMs, tzOffsetMin);
      expect(getLocalDate(midnightMs, tzOffsetMin)).toBe(localDate);
      expect(getLocalDate(midnightMs - 1, tzOffsetMin)).not.toBe(localDate);
    }),
    { seed: 1 },
  );
});
