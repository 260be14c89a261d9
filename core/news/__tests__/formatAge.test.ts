import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time/clock";
import { formatAge } from "../formatAge";

test.each([
  [-MINUTE_MS, "Just now", "just now"],
  [MINUTE_MS, "1 min", "1 minute ago"],
  [HOUR_MS - 1, "59 min", "59 minutes ago"],
  [DAY_MS - 1, "23 h", "23 hours ago"],
  [2 * DAY_MS, "2 d", "2 days ago"],
])("formats %d ms as %s", (ageMs, short, spoken) => {
  expect(formatAge(ageMs)).toEqual({ short, spoken });
});
