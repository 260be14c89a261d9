import { z } from "zod";
import { NOTIFICATION_PERMISSIONS, type NotificationPermission } from "@/services/pushService";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  permission: z.enum(NOTIFICATION_PERMISSIONS),
  /** The APNs device token. Null unless permission is granted. */
  pushToken: z.string().nullable(),
});

type NotificationsState = z.infer<typeof stateSchema>;

export interface NotificationsStore extends PersistedStore<NotificationsState> {
  setPermission(permission: NotificationPermission): void;
  setPushToken(pushToken: string): void;
}

/**
 * The last values that iOS reported. They are persisted so that a registration sent at launch,
 * before iOS has answered, does not remove the token from the relay.
 */
export function createNotificationsStore(persistence: Persistence): NotificationsStore {
  const store = persistence.createPersistedStore<NotificationsState>({
    key: "notifications",
    version: 1,
    schema: stateSchema,
    initialState: { permission: "undetermined", pushToken: null },
    isCache: true,
    isKeptOnReset: true,
  });
  return {
    ...store,

    setPermission(permission) {
      if (permission !== store.getState().permission)
        store.setState({ permission, pushToken: null });
    },

    setPushToken(pushToken) {
      const state = store.getState();
      if (state.permission === "granted" && pushToken !== state.pushToken)
        store.setState({ pushToken });
    },
  };
}
