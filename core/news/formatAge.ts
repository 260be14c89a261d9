import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/clock";

const UNITS = [
  { durationMs: DAY_MS, abbreviation: "d", name: "day" },
  { durationMs: HOUR_MS, abbreviation: "h", name: "hour" },
  { durationMs: MINUTE_MS, abbreviation: "min", name: "minute" },
];

/** Formats `ageMs` for display, as in "2 h", and for VoiceOver, as in "2 hours ago". */
export function formatAge(ageMs: number): { short: string; spoken: string } {
  const unit = UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) return { short: "Just now", spoken: "just now" };
  const count = Math.floor(ageMs / unit.durationMs);
  return {
    short: `${count} ${unit.abbreviation}`,
    spoken: `${count} ${unit.name}${count === 1 ? "" : "s"} ago`,
  };
}
