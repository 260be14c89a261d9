import { z } from "zod";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({ deviceIds: z.array(z.uuid()) });

/** The registrations that the relay has yet to delete after "Reset all data". */
export interface PendingDeletionsStore extends PersistedStore<z.infer<typeof stateSchema>> {
  addDeviceId(deviceId: string): void;
  removeDeviceId(deviceId: string): void;
}

export function createPendingDeletionsStore(persistence: Persistence): PendingDeletionsStore {
  const store = persistence.createPersistedStore({
    key: "pendingDeletions",
    version: 1,
    schema: stateSchema,
    initialState: { deviceIds: [] },
    isKeptOnReset: true,
  });
  const getOtherIds = (deviceId: string): string[] =>
    store.getState().deviceIds.filter((id) => id !== deviceId);
  return {
    ...store,
    addDeviceId: (deviceId) => store.setState({ deviceIds: [...getOtherIds(deviceId), deviceId] }),
    removeDeviceId: (deviceId) => store.setState({ deviceIds: getOtherIds(deviceId) }),
  };
}
