import { filter, map, Subject } from "rxjs";
import { z } from "zod";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import type { ReceivedPush } from "@/dev/protocol";
import type { NotificationPermission, PushService } from "@/services/pushService";
import { observeStore } from "@/stores/observeStore";

const TOKEN_DIGIT_COUNT = 64;

const apsSchema = z.object({
  alert: z.object({ title: z.string(), body: z.string() }),
  "interruption-level": z.string().default("active"),
});

export interface DeliveredNotification {
  /** The push's collapse id, if it has one. A later push with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  interruptionLevel: string;
  deliveredAt: number;
  data: unknown;
}

interface NotificationCenterState {
  permission: NotificationPermission;
  token: string;
  /** Newest first. */
  notifications: DeliveredNotification[];
  /** A tap that no listener has received yet. It outlives a relaunch, as in a cold start. */
  pendingTap: DeliveredNotification | null;
  banner: DeliveredNotification | null;
  /** Set while the permission prompt is visible. */
  answerPrompt: ((permission: NotificationPermission) => void) | null;
}

export interface FakePushService extends PushService {
  state: StoreApi<NotificationCenterState>;
  /** Handles `push` as iOS does when it arrives from APNs. */
  receivePush(push: ReceivedPush): void;
  tapNotification(notification: DeliveredNotification): void;
  /** Changes the permission as the Settings app does: while the app is in the background. */
  changePermission(permission: NotificationPermission): void;
}

function createRandomToken(): string {
  const createDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: TOKEN_DIGIT_COUNT }, createDigit).join("");
}

export function createFakePushService(phone: SimulatedPhone): FakePushService {
  const foregroundData$ = new Subject<unknown>();
  const state = createStore<NotificationCenterState>()(
    persist(
      (): NotificationCenterState => ({
        permission: "undetermined",
        token: createRandomToken(),
        notifications: [],
        pendingTap: null,
        banner: null,
        answerPrompt: null,
      }),
      {
        name: "notificationCenter",
        storage: createJSONStorage(() => phone.systemStorage),
        partialize: ({ banner, answerPrompt, ...persistedState }) => persistedState,
        skipHydration: true,
      },
    ),
  );
  const hydration = state.persist.rehydrate();

  function getOtherNotifications(id: string): DeliveredNotification[] {
    return state.getState().notifications.filter((notification) => notification.id !== id);
  }

  function receivePush({ token, pushType, collapseId, payload }: ReceivedPush): void {
    const { permission, token: deviceToken } = state.getState();
    if (pushType !== "alert" || token !== deviceToken || permission !== "granted") return;
    const { alert, "interruption-level": interruptionLevel } = apsSchema.parse(payload.aps);
    const id = collapseId ?? createRandomToken();
    const deliveredAt = phone.clock.getNowMs();
    const notification = { id, ...alert, interruptionLevel, deliveredAt, data: payload.body };
    state.setState({ notifications: [notification, ...getOtherNotifications(id)] });
    if (interruptionLevel !== "passive") state.setState({ banner: notification });
    if (phone.state.getState().screen === "app") foregroundData$.next(payload.body);
  }

  async function getPermission(): Promise<NotificationPermission> {
    await hydration;
    return state.getState().permission;
  }

  phone.pushes$.subscribe(receivePush);

  return {
    state,
    receivePush,
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === "undetermined") {
        const permission = await new Promise<NotificationPermission>((answerPrompt) =>
          state.setState({ answerPrompt }),
        );
        state.setState({ permission, answerPrompt: null });
      }
      return getPermission();
    },

    async getToken() {
      await hydration;
      if (phone.state.getState().isAirplaneMode) throw new Error("APNs is unreachable");
      return state.getState().token;
    },

    onTokenChange: (listener) =>
      state.subscribe(({ token }, previousState) => {
        if (token !== previousState.token) listener(token);
      }),

    onNotification(listener) {
      const subscription = foregroundData$.subscribe(listener);
      return () => subscription.unsubscribe();
    },

    onNotificationTap(listener) {
      const subscription = observeStore(state, ({ pendingTap }) => pendingTap)
        .pipe(
          filter(Boolean),
          map(({ data }) => data),
        )
        .subscribe((data) => {
          state.setState({ pendingTap: null });
          listener(data);
        });
      return () => subscription.unsubscribe();
    },

    tapNotification(notification) {
      phone.openApp();
      const notifications = getOtherNotifications(notification.id);
      state.setState({ notifications, banner: null, pendingTap: notification });
    },

    changePermission(permission) {
      const { screen } = phone.state.getState();
      phone.state.setState({ screen: "home" });
      state.setState({ permission });
      phone.state.setState({ screen });
    },
  };
}
