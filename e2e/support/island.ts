import { expect, type Locator } from "@playwright/test";
import type { IslandState, Registration } from "@/core/island/registration";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@/core/time/clock";
import type { ServerEvent } from "@/dev/protocol";
import { CONTROL_URL, GATEWAY_URL } from "./addresses";
import type { Preview } from "./preview";

const NEW_YORK_NOON_UTC_MS = 17 * HOUR_MS;

/** Keeps a test clear of local midnight, which resets the free time. */
export async function advanceToNextNoon(preview: Preview): Promise<void> {
  const sinceNoonMs = ((await preview.getNowMs()) - NEW_YORK_NOON_UTC_MS) % DAY_MS;
  await preview.advanceClock(DAY_MS - sinceNoonMs);
}

/** Starts the island from the Watchlist, and returns the registration that the relay accepted. */
export async function startIsland(
  preview: Preview,
  buttonName = "Start Island",
): Promise<Registration> {
  const responsePromise = preview.page.waitForResponse(
    (response) => response.ok() && /activityToken/.test(response.request().postData() ?? ""),
  );
  await preview.getButton(buttonName).click();
  const response = await responsePromise;
  await expect(preview.getText("Island is live")).toBeVisible();
  return response.request().postDataJSON();
}

/** Returns the relay's view of the island by repeating `registration`, which changes nothing. */
export async function fetchRelayIslandState(
  preview: Preview,
  registration: Registration,
): Promise<IslandState> {
  const url = `${GATEWAY_URL}/relay/registration`;
  const response = await preview.page.request.put(url, { data: registration });
  return (await response.json()).islandState;
}

/** Returns a list that receives the timestamp of each island push. Call it before `openApp`. */
export function recordPushTimesMs(preview: Preview): number[] {
  const pushTimesMs: number[] = [];
  preview.page.on("websocket", (socket) => {
    if (new URL(socket.url()).host !== new URL(CONTROL_URL).host) return;
    socket.on("framereceived", ({ payload }) => {
      const event: ServerEvent = JSON.parse(payload.toString());
      if (event.type !== "push" || event.push.pushType !== "liveactivity") return;
      pushTimesMs.push(Number(event.push.payload.aps.timestamp) * SECOND_MS);
    });
  });
  return pushTimesMs;
}

export function getLockScreenActivity(preview: Preview): Locator {
  return preview.phone.getByTestId("lock-screen-activity");
}
