import { padTwoDigits } from "../../format/padTwoDigits";
import { DAY_MS } from "../../time/clock";
import type { Reading } from "./createConventionReader";

const MAX_CELL_LENGTH = 60;
const TIME_PATTERN = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d{2}.*$|t\d{6}z?$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
/** Day 0 of the serial numbers that spreadsheets store dates as. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

type DatesByOrder = Partial<Record<"dmy" | "mdy" | "ymd", string>>;
type Parts = [year: string, month: string, day: string];

/** Returns YYYY-MM-DD, or undefined if the calendar has no such day. */
function buildDate([yearText, monthText, dayText]: Parts): string | undefined {
  if (!/^(\d\d|19\d\d|20\d\d)$/.test(yearText)) return undefined;
  const century = Number(yearText) < 69 ? "20" : "19";
  const year = yearText.length === 2 ? century + yearText : yearText;
  const timeMs = Date.UTC(Number(year), Number(monthText) - 1, Number(dayText));
  const date = `${year}-${padTwoDigits(monthText)}-${padTwoDigits(dayText)}`;
  return Number.isFinite(timeMs) && new Date(timeMs).toISOString().startsWith(`${date}T`)
    ? date
    : undefined;
}

function getMonthNames(locale: string): string[] {
  const formatter = new Intl.DateTimeFormat(locale, { month: "long", timeZone: "UTC" });
  return Array.from({ length: 12 }, (_, monthIndex) =>
    formatter.format(Date.UTC(2000, monthIndex, 15)).toLowerCase(),
  );
}

/** Returns a function that reads a date cell in every order that fits it. */
export function createDateCellReader(locale: string): (cell: string) => Reading[] {
  const monthNameLists = [getMonthNames("en-US"), getMonthNames(locale)];
  const isYearFirstLocale = new Intl.DateTimeFormat(locale)
    .format(Date.UTC(2000, 5, 15))
    .startsWith("2000");

  function findMonth(word: string): string | undefined {
    const index = monthNameLists
      .map((names) => names.findIndex((name) => word.length >= 3 && name.startsWith(word)))
      .find((monthIndex) => monthIndex >= 0);
    return index === undefined ? undefined : String(index + 1);
  }

  /** Returns the parts of a date that only one order fits. */
  function getFixedParts(tokens: string[]): Parts | undefined {
    const [first = "", second = "", third = ""] = tokens;
    if (first.length === 4 && /^\d/.test(first)) return [first, findMonth(second) ?? second, third];
    const leadingMonth = findMonth(first);
    if (leadingMonth) return [third, leadingMonth, second];
    const middleMonth = findMonth(second);
    return middleMonth ? [third, middleMonth, first] : undefined;
  }

  function getDatesByOrder(text: string): DatesByOrder {
    const inEveryOrder = (date?: string): DatesByOrder => ({ dmy: date, mdy: date, ymd: date });
    if (/^\d{5}([.,]\d+)?$/.test(text)) {
      const timeMs = SERIAL_EPOCH_MS + Number.parseInt(text, 10) * DAY_MS;
      return inEveryOrder(new Date(timeMs).toISOString().slice(0, 10));
    }
    const tokens = text
      .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
      .replace(/(\d)(?:st|nd|rd|th)\b|\b(?:of|de)\s/g, "$1")
      .match(/\d+|[^\d\s.,/'’年月日-]+/g);
    if (tokens?.length !== 3) return {};
    const fixedParts = getFixedParts(tokens);
    if (fixedParts) return inEveryOrder(buildDate(fixedParts));
    const [first = "", second = "", third = ""] = tokens;
    const canStartWithYear = isYearFirstLocale || text.includes("-");
    return {
      dmy: buildDate([third, second, first]),
      mdy: buildDate([third, first, second]),
      ymd: canStartWithYear ? buildDate([first, second, third]) : undefined,
    };
  }

  return (cell) => {
    if (cell.length > MAX_CELL_LENGTH) return [];
    const text = cell.toLowerCase().replace(TIME_PATTERN, "").replace(WEEKDAY_PATTERN, "");
    return Object.entries(getDatesByOrder(text)).flatMap(([convention, value]) =>
      value ? { convention, value } : [],
    );
  };
}
