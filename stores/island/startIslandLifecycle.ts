import { combineLatest, EMPTY, map, Subscription, switchMap } from "rxjs";
import { getRunningActivity, type SessionActivity } from "@/core/island/islandSession";
import { HOUR_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";
import { getIslandTickerIds } from "../watchlist/watchlistStore";
import { getLocalTime, getRemainingFreeSeconds } from "./freeTime";
import { observeForegroundTicks } from "./observeForegroundTicks";
import { requestActivity } from "./startIsland";

/** iOS ends an activity after 8 hours, and only an app in the foreground can start another. */
const RENEWAL_AGE_MS = 4 * HOUR_MS;

/** Removes every activity but the running one, including those that linger after their end. */
function endOtherActivities({ services, stores }: Runtime): void {
  const runningId = getRunningActivity(stores.islandSession.getState())?.id;
  for (const { id } of services.liveActivity.listActivities()) {
    if (id !== runningId) services.liveActivity.endActivity(id);
  }
}

/** Reads what may have changed in iOS while the app was suspended. */
function reconcileWithSystem({ services, stores }: Runtime): void {
  const areActivitiesEnabled = services.liveActivity.areActivitiesEnabled();
  stores.islandStatus.setState({ areActivitiesEnabled, relayStatus: "unknown" });
  const runningId = getRunningActivity(stores.islandSession.getState())?.id;
  const activity = services.liveActivity.listActivities().find(({ id }) => id === runningId);
  if (!activity?.isActive) stores.islandSession.dispatchEvent({ type: "activityEnded" });
}

function checkRunningActivity(runtime: Runtime, activity: SessionActivity): void {
  const { stores } = runtime;
  const time = getLocalTime(runtime);
  // A new activity gets no updates until its token reaches the relay.
  const canRenew =
    stores.islandStatus.getState().relayStatus === "accepted" && stores.quotes.getState().isOnline;

  if (stores.freeUsage.hasRunReachedLimit(time)) {
    stores.islandSession.dispatchEvent({ type: "limitReached" });
  } else if (time.nowMs - activity.startedAt >= RENEWAL_AGE_MS && canRenew) {
    requestActivity(runtime, "renewed");
  }
}

function checkSession(runtime: Runtime): void {
  const { islandSession } = runtime.stores;
  const activity = getRunningActivity(islandSession.getState());
  if (activity) checkRunningActivity(runtime, activity);
  if (islandSession.getState().state === "paused_limit" && getRemainingFreeSeconds(runtime) !== 0) {
    islandSession.dispatchEvent({ type: "limitLifted" });
  }
}

/** Keeps the session, the system's activities and the free-time count in agreement. */
export function startIslandLifecycle(runtime: Runtime): Subscription {
  const { services, stores } = runtime;
  const { islandSession } = stores;
  const runningId$ = observeStore(islandSession, (session) => getRunningActivity(session)?.id);
  const isPro$ = observeStore(stores.entitlement, ({ isPro }) => isPro);
  const tickerCount$ = observeStore(
    stores.watchlist,
    ({ items }) => getIslandTickerIds(items).length,
  );
  const subscription = new Subscription();

  subscription.add(runningId$.subscribe(() => endOtherActivities(runtime)));

  subscription.add(
    runningId$
      .pipe(
        switchMap((activityId) =>
          activityId
            ? services.liveActivity
                .observeToken(activityId)
                .pipe(map((token) => ({ activityId, token })))
            : EMPTY,
        ),
      )
      .subscribe((fields) => islandSession.dispatchEvent({ type: "tokenIssued", ...fields })),
  );

  subscription.add(
    combineLatest([runningId$, services.device.isActive$])
      .pipe(
        switchMap(([activityId, isActive]) =>
          activityId && isActive ? services.liveActivity.observeEnd(activityId) : EMPTY,
        ),
      )
      .subscribe(() => islandSession.dispatchEvent({ type: "activityEnded" })),
  );

  subscription.add(
    combineLatest([runningId$, isPro$]).subscribe(([runningId, isPro]) =>
      stores.freeUsage.setCounting(runningId !== undefined && !isPro, getLocalTime(runtime)),
    ),
  );

  subscription.add(
    tickerCount$.subscribe((tickerCount) => {
      if (tickerCount === 0) islandSession.dispatchEvent({ type: "stopped" });
    }),
  );

  subscription.add(
    observeForegroundTicks(services.device).subscribe((event) => {
      if (event === "foreground") reconcileWithSystem(runtime);
      checkSession(runtime);
    }),
  );

  return subscription;
}
