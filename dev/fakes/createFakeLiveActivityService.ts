import { distinctUntilChanged, filter, interval, switchMap, take, timer } from "rxjs";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import type { LiveActivityService } from "@/services/liveActivityService";
import { observeStore } from "@/stores/observeStore";
import {
  applyContent,
  applyPush,
  createActivity,
  type SimulatedActivity,
} from "./simulatedActivity";

const TOKEN_DELAY_MS = 200;
const END_POLL_INTERVAL_MS = 250;

interface ActivityKitState {
  activities: SimulatedActivity[];
  areActivitiesEnabled: boolean;
  /** Keeps tokens from the app until it is turned off. */
  isTokenWithheld: boolean;
}

export interface FakeLiveActivityService extends LiveActivityService {
  state: StoreApi<ActivityKitState>;
  /** Swipes every activity off the Lock Screen. APNs then answers 410 to their tokens. */
  dismissActivities(): Promise<void>;
  /** Replaces every token. Pushes to the previous ones no longer arrive. */
  rotateTokens(): void;
  /** Flips the switch in the system settings. Turning it off removes every activity. */
  setActivitiesEnabled(areActivitiesEnabled: boolean): Promise<void>;
}

function createHexText(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 16).toString(16)).join("");
}

const createToken = (): string => createHexText(160);

export function createFakeLiveActivityService(phone: SimulatedPhone): FakeLiveActivityService {
  const state = createStore<ActivityKitState>()(
    persist(
      (): ActivityKitState => ({
        activities: [],
        areActivitiesEnabled: true,
        isTokenWithheld: false,
      }),
      { name: "activityKit", storage: createJSONStorage(() => phone.systemStorage) },
    ),
  );
  const getNowMs = (): number => phone.clock.getNowMs();
  const getActivities = (): SimulatedActivity[] =>
    state.getState().activities.filter(({ dismissesAt }) => getNowMs() < dismissesAt);
  const findActivity = (activityId: string): SimulatedActivity | undefined =>
    getActivities().find(({ id }) => id === activityId);

  function mapActivities(transform: (activity: SimulatedActivity) => SimulatedActivity): void {
    state.setState({ activities: getActivities().map(transform) });
  }

  async function endActivity(activityId: string): Promise<void> {
    const token = findActivity(activityId)?.token;
    state.setState({ activities: getActivities().filter(({ id }) => id !== activityId) });
    if (token) await phone.sendControl("unregister-token", { token });
  }

  async function dismissActivities(): Promise<void> {
    await Promise.all(getActivities().map(({ id }) => endActivity(id)));
  }

  phone.pushes$
    .pipe(filter(({ pushType }) => pushType === "liveactivity"))
    .subscribe(({ token, payload }) =>
      mapActivities((activity) =>
        activity.token === token ? applyPush(activity, payload.aps, getNowMs()) : activity,
      ),
    );

  return {
    state,
    endActivity,
    dismissActivities,
    areActivitiesEnabled: () => state.getState().areActivitiesEnabled,
    getApnsEnvironment: async () => "sandbox",
    getActivityProps: (activityId) => findActivity(activityId)?.props ?? null,
    rotateTokens: () => mapActivities((activity) => ({ ...activity, token: createToken() })),

    listActivities: () =>
      getActivities().map(({ id, endsAt }) => ({ id, isActive: getNowMs() < endsAt })),

    startActivity(content) {
      if (!state.getState().areActivitiesEnabled) throw new Error("Live Activities are disabled");
      if (phone.state.getState().screen !== "app") throw new Error("the app is in the background");
      const id = createHexText(32);
      const activity = createActivity({ id, token: createToken() }, content, getNowMs());
      state.setState({ activities: [...getActivities(), activity] });
      return id;
    },

    async updateActivity(activityId, content) {
      mapActivities((activity) =>
        activity.id === activityId ? applyContent(activity, content, getNowMs()) : activity,
      );
    },

    observeToken: (activityId) =>
      timer(TOKEN_DELAY_MS).pipe(
        switchMap(() =>
          observeStore(state, ({ isTokenWithheld }) =>
            isTokenWithheld ? undefined : findActivity(activityId)?.token,
          ),
        ),
        filter((token) => token !== undefined),
        distinctUntilChanged(),
      ),

    observeEnd: (activityId) =>
      interval(END_POLL_INTERVAL_MS).pipe(
        filter(() => getNowMs() >= (findActivity(activityId)?.endsAt ?? 0)),
        take(1),
      ),

    async setActivitiesEnabled(areActivitiesEnabled) {
      state.setState({ areActivitiesEnabled });
      if (!areActivitiesEnabled) await dismissActivities();
    },
  };
}
