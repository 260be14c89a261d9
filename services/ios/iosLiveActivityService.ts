import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import { isDevice } from "expo-device";
import { areActivitiesEnabled, type LiveActivity, type LiveActivityState } from "expo-widgets";
import { catchError, defer, EMPTY, filter, merge, Observable, takeUntil } from "rxjs";
import type { ActivityProps } from "@/core/island/activityProps";
import { islandActivity } from "@/widgets/islandActivity";
import type { LiveActivityService } from "../liveActivityService";

type IslandActivity = LiveActivity<ActivityProps>;

function findActivity(activityId: string): IslandActivity | undefined {
  return islandActivity.getInstances().find((activity) => activity.getId() === activityId);
}

// expo-widgets throws from every method once iOS has dropped the activity, which can happen
// between any two calls.
function readActivity<Value>(readValue: () => Value): Value | null {
  try {
    return readValue();
  } catch {
    return null;
  }
}

function ignoreDroppedActivity(): void {}

function observeActivityToken(activity: IslandActivity): Observable<string> {
  const issuedToken$ = new Observable<string>((subscriber) => {
    const listener = activity.addPushTokenListener(({ pushToken }) => subscriber.next(pushToken));
    return () => listener.remove();
  });
  const currentToken$ = defer(() => activity.getPushToken()).pipe(
    filter((token) => token !== null),
    takeUntil(issuedToken$),
    catchError(() => EMPTY),
  );
  return merge(issuedToken$, currentToken$);
}

export const iosLiveActivityService: LiveActivityService = {
  areActivitiesEnabled,

  async getApnsEnvironment() {
    // App Store builds and the Simulator have no provisioning profile, and report null.
    const environment = await getIosPushNotificationServiceEnvironmentAsync();
    return environment === "development" || !isDevice ? "sandbox" : "production";
  },

  listActivities: () =>
    islandActivity.getInstances().map((activity) => {
      const state = readActivity(() => activity.getState());
      return { id: activity.getId(), isActive: state === "active" || state === "stale" };
    }),

  startActivity: ({ props, staleAt }) =>
    islandActivity.start(props, { staleDate: new Date(staleAt) }).getId(),

  getActivityProps: (activityId) =>
    readActivity(() => findActivity(activityId)?.getProps() ?? null),

  async updateActivity(activityId, { props, createdAt, staleAt }) {
    const options = { contentDate: new Date(createdAt), staleDate: new Date(staleAt) };
    await findActivity(activityId)?.update(props, options).catch(ignoreDroppedActivity);
  },

  async endActivity(activityId) {
    await findActivity(activityId)?.end("immediate").catch(ignoreDroppedActivity);
  },

  observeToken: (activityId) =>
    defer(() => {
      const activity = findActivity(activityId);
      return activity ? observeActivityToken(activity) : EMPTY;
    }),

  observeEnd: (activityId) =>
    new Observable<LiveActivityState>((subscriber) => {
      const activity = findActivity(activityId);
      const listener = activity?.addStateListener(({ state }) => subscriber.next(state));
      return () => listener?.remove();
    }).pipe(filter((state) => state === "ended" || state === "dismissed")),
};
