import fc from "fast-check";
import { parseFeedDate } from "../parseFeedDate";

const instants = fc.integer({ min: 0, max: 4_000_000_000 }).map((seconds) => seconds * 1000);

test.each([
  ["Sun, 10 Jan 2027 14:05:09 GMT", "2027-01-10T14:05:09Z"],
  ["Sun, 10 Jan 2027 14:05 +0530", "2027-01-10T08:35:00Z"],
  ["3 Jan 27 4:05:09 Z", "2027-01-03T04:05:09Z"],
  ["Sunday, 10 January 2027 09:05:09  EST", "2027-01-10T14:05:09Z"],
  ["Sun 10 Jan 2027 14:05:09 GMT+01:00", "2027-01-10T13:05:09Z"],
  ["January 10, 2027 12:05 AM PST", "2027-01-10T08:05:00Z"],
  ["Sun, Jan 10, 2027 2:05 pm", "2027-01-10T14:05:00Z"],
  ["2027-01-10T14:05:09.250-02:00", "2027-01-10T16:05:09.250Z"],
  ["2027-01-10", "2027-01-10T00:00:00Z"],
])("parses %s", (text, expectedDate) => {
  expect(parseFeedDate(text)).toBe(Date.parse(expectedDate));
});

test("reads a time without an offset as UTC, even one that the local zone skips", () => {
  expect(parseFeedDate("2027-03-14 02:30:00")).toBe(Date.parse("2027-03-14T02:30:00Z"));
});

test.each([
  "",
  "yesterday",
  "31 Feb 2027 10:00 GMT",
  "10 Gen 2027 10:00 GMT",
  "01/02/2027",
  "10 Jan 2027 25:00",
])("returns null for %j", (text) => {
  expect(parseFeedDate(text)).toBeNull();
});

test("recovers any instant from RFC 822 text at any offset", () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: -48, max: 56 }), (timeMs, quarterHours) => {
      const offsetMs = quarterHours * 15 * 60_000;
      const digits = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16).replace(":", "");
      const text = new Date(timeMs + offsetMs)
        .toUTCString()
        .replace("GMT", (offsetMs < 0 ? "-" : "+") + digits);
      expect(parseFeedDate(text)).toBe(timeMs);
    }),
    { seed: 1 },
  );
});

test("recovers any instant from ISO 8601 text", () => {
  fc.assert(
    fc.property(instants, (timeMs) => parseFeedDate(new Date(timeMs).toISOString()) === timeMs),
    { seed: 1 },
  );
});

test("returns a finite time or null for a date with a damaged ending", () => {
  fc.assert(
    fc.property(instants, fc.nat(29), fc.string(), (timeMs, length, ending) => {
      const result = parseFeedDate(new Date(timeMs).toUTCString().slice(0, length) + ending);
      return result === null || Number.isFinite(result);
    }),
    { seed: 1 },
  );
});
