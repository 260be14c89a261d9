import { z } from "zod";
import { islandSettingsSchema, type Registration } from "@/core/island/registration";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  /** Null until the relay first has work to do. */
  deviceId: z.uuid().nullable(),
  revision: z.number().int(),
  /** Whether the relay may hold a registration that gives it work. */
  hasRelayWork: z.boolean(),
  /** The settings to return to if the relay refuses a change. */
  lastGoodSettings: islandSettingsSchema.nullable(),
});

type RegistrationState = z.infer<typeof stateSchema>;

export interface RegistrationStore extends PersistedStore<RegistrationState> {
  /** Returns the identifiers for the next request, creating the deviceId on first use. */
  beginRevision(createUuid: () => string): Pick<Registration, "deviceId" | "revision">;
}

export function createRegistrationStore(persistence: Persistence): RegistrationStore {
  const store = persistence.createPersistedStore<RegistrationState>({
    key: "registration",
    version: 1,
    schema: stateSchema,
    initialState: { deviceId: null, revision: 0, hasRelayWork: false, lastGoodSettings: null },
  });
  return {
    ...store,
    beginRevision(createUuid) {
      const state = store.getState();
      const identifiers = {
        deviceId: state.deviceId ?? createUuid(),
        revision: state.revision + 1,
      };
      // A request that gets no answer may still have been applied.
      store.setState({ ...identifiers, hasRelayWork: true });
      return identifiers;
    },
  };
}
