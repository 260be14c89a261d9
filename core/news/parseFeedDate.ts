import { parseISO } from "date-fns/parseISO";
import { padTwoDigits } from "../format/padTwoDigits";

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

// The zones of RFC 822, and other common abbreviations that have one meaning.
const OFFSET_BY_ZONE: Record<string, string> = {
  EST: "-05",
  EDT: "-04",
  CST: "-06",
  CDT: "-05",
  MST: "-07",
  MDT: "-06",
  PST: "-08",
  PDT: "-07",
  BST: "+01",
  CET: "+01",
  CEST: "+02",
  EET: "+02",
  EEST: "+03",
  MSK: "+03",
  HKT: "+08",
  SGT: "+08",
  JST: "+09",
  KST: "+09",
  AEST: "+10",
  AEDT: "+11",
};

const WEEKDAY = /^(?:[a-z]+, ?|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]* )/i;
const ISO_DATE = /^(\d{4}-\d\d-\d\d)(?:T| |$)(.*)$/i;
const DAY_FIRST_DATE = /^(\d\d?)[ -]([a-z]{3})[a-z]*\.?[ -](\d{4}|\d\d)(?:,? |$)(.*)$/i;
const MONTH_FIRST_DATE = /^([a-z]{3})[a-z]*\.? (\d\d?),? /i;
const TIME = /^(\d\d?)(:\d\d(?::\d\d(?:\.\d+)?)?) ?([ap]m)? ?([a-z]*) ?([+-]\d\d(?::?\d\d)?)?/i;

/** Returns the date as yyyy-MM-dd, and the text that follows it. */
function splitDate(text: string): { isoDate: string; timeText: string } | null {
  const [, isoDate, isoTimeText = ""] = ISO_DATE.exec(text) ?? [];
  if (isoDate) return { isoDate, timeText: isoTimeText };

  const dayFirstText = text.replace(WEEKDAY, "").replace(MONTH_FIRST_DATE, "$2 $1 ");
  const [, day, monthName, year, timeText = ""] = DAY_FIRST_DATE.exec(dayFirstText) ?? [];
  if (!day || !monthName || !year) return null;
  const month = MONTHS.indexOf(monthName.toLowerCase()) + 1;
  const century = Number(year) < 50 ? "20" : "19";
  return {
    isoDate: `${year.padStart(4, century)}-${padTwoDigits(month)}-${padTwoDigits(day)}`,
    timeText,
  };
}

function formatIsoTime(timeText: string): string | null {
  const [, hourText, minutesText, meridiem, zone = "", offset] =
    TIME.exec(timeText || "0:00") ?? [];
  if (!hourText) return null;
  const afternoonHours = meridiem?.toLowerCase() === "pm" ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : hourText;
  return `${padTwoDigits(hour)}${minutesText}${offset ?? OFFSET_BY_ZONE[zone.toUpperCase()] ?? "Z"}`;
}

/**
 * Parses an RFC 822 or ISO 8601 date to epoch milliseconds, or returns null. The text is rewritten
 * as ISO 8601 because Hermes and Node disagree on other formats. A missing offset means UTC.
 */
export function parseFeedDate(text: string): number | null {
  const date = splitDate(text.trim().replace(/\s+/g, " "));
  const isoTime = date && formatIsoTime(date.timeText);
  if (!isoTime) return null;
  const timeMs = parseISO(`${date.isoDate}T${isoTime}`).getTime();
  return Number.isNaN(timeMs) ? null : timeMs;
}
