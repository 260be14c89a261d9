import { getRunningActivity } from "@/core/island/islandSession";
import type { Runtime } from "../runtime";
import { getIslandTickerIds } from "../watchlist/watchlistStore";
import { buildLocalContent } from "./buildLocalContent";
import { getRemainingFreeSeconds } from "./freeTime";

export type StartOutcome =
  "started" | "alreadyRunning" | "noTickers" | "disabled" | "limitReached" | "failed";

/** Asks iOS for a new activity and makes it the session's. Returns whether iOS allowed it. */
export function requestActivity(runtime: Runtime, type: "started" | "renewed"): boolean {
  const { services, stores } = runtime;
  const content = buildLocalContent(runtime, 0);
  let activityId: string;
  try {
    activityId = services.liveActivity.startActivity(content);
  } catch {
    return false;
  }
  stores.islandSession.dispatchEvent({ type, activityId, nowMs: services.clock.getNowMs() });
  return true;
}

export function startIsland(runtime: Runtime): StartOutcome {
  const { services, stores } = runtime;
  if (getRunningActivity(stores.islandSession.getState())) return "alreadyRunning";
  const areActivitiesEnabled = services.liveActivity.areActivitiesEnabled();
  stores.islandStatus.setState({ areActivitiesEnabled });
  if (!areActivitiesEnabled) return "disabled";
  if (getRemainingFreeSeconds(runtime) === 0) return "limitReached";
  if (getIslandTickerIds(stores.watchlist.getState().items).length === 0) return "noTickers";
  return requestActivity(runtime, "started") ? "started" : "failed";
}
