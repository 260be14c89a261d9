import { request } from "@playwright/test";
import { DAY_MS, HOUR_MS } from "@/core/time/clock";
import { waitForPreview } from "@/dev/server/waitForPreview";
import { CONTROL_URL, PREVIEW_URL } from "./addresses";

// Early afternoon in New York, the tests' time zone.
const START_TIME_OF_UTC_DAY_MS = 18 * HOUR_MS;

/** Makes the run independent of the hour at which it starts, such as just before midnight. */
async function advanceClockToStartTime() {
  const api = await request.newContext({ baseURL: CONTROL_URL });
  const advanceClock = (durationMs: number) =>
    api.post("/control/advance-clock", { data: { durationMs } });
  const { clockOffsetMs } = await (await advanceClock(0)).json();
  await advanceClock(DAY_MS - ((Date.now() + clockOffsetMs - START_TIME_OF_UTC_DAY_MS) % DAY_MS));
  await api.dispose();
}

export default async function preparePreview() {
  // Building the bundle here keeps the build out of the first test's timeout.
  await waitForPreview(PREVIEW_URL);
  await advanceClockToStartTime();
}
