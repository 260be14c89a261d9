import type { Subscription } from "rxjs";
import { type ActivityProps, getStaleMask } from "@/core/island/buildActivityProps";
import { getRunningActivity } from "@/core/island/islandSession";
import { getRotationIntervalMs } from "@/core/island/rotation";
import { SECOND_MS } from "@/core/time/clock";
import type { Runtime } from "../runtime";
import { buildLocalContent } from "./buildLocalContent";
import { observeForegroundTicks } from "./observeForegroundTicks";

/** The relay pushes at least every 10 seconds. */
const PUSH_TIMEOUT_MS = 15 * SECOND_MS;

/** Differs between consecutive updates. iOS returns props with their keys in any order. */
function getContentKey(props: ActivityProps): string {
  return `${props.featured.index}|${props.featured.updatedAt}|${getStaleMask(props)}`;
}

/**
 * Updates the island from the app's own quotes while the app is open and pushes do not arrive, so
 * that old prices dim on time. It also keeps the session's "stale" state in step with the display.
 */
export function startLocalUpdates(runtime: Runtime): Subscription {
  const { services, stores } = runtime;
  let knownContentKey = "";
  let lastPushAt = 0;
  let lastRotationAt = 0;

  /** Returns the props that the island shows afterwards. */
  function updateIfDue(activityId: string, displayed: ActivityProps, nowMs: number): ActivityProps {
    const { isOnline, isConnecting } = stores.quotes.getState();
    if (isOnline && (isConnecting || nowMs - lastPushAt < PUSH_TIMEOUT_MS)) return displayed;

    const { rotateSec } = stores.islandSettings.getState();
    const intervalMs = getRotationIntervalMs(displayed.tickers.length, rotateSec);
    const isRotationDue = nowMs - lastRotationAt >= intervalMs;
    const content = buildLocalContent(runtime, displayed.featured.index + (isRotationDue ? 1 : 0));
    if (!isRotationDue && getStaleMask(content.props) === getStaleMask(displayed)) return displayed;

    if (isRotationDue) lastRotationAt = nowMs;
    services.liveActivity.updateActivity(activityId, content);
    return content.props;
  }

  return observeForegroundTicks(services.device).subscribe(() => {
    const activity = getRunningActivity(stores.islandSession.getState());
    const displayed = activity && services.liveActivity.getActivityProps(activity.id);
    if (!displayed) return;
    const nowMs = services.clock.getNowMs();
    if (getContentKey(displayed) !== knownContentKey) {
      lastPushAt = nowMs;
      lastRotationAt = nowMs;
    }
    const props = updateIfDue(activity.id, displayed, nowMs);
    knownContentKey = getContentKey(props);
    const isStale = getStaleMask(props) !== 0;
    stores.islandSession.dispatchEvent({ type: "contentChanged", isStale });
  });
}
