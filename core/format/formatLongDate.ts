import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { getLocalDate } from "../time/localDay";

/** Formats the local date of `timeMs`, such as "Jan 17, 2027". */
export function formatLongDate(timeMs: number, tzOffsetMin: number): string {
  return format(parseISO(getLocalDate(timeMs, tzOffsetMin)), "MMM d, yyyy");
}
