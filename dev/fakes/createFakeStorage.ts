import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import type { KeyValueStorage } from "@/services/keyValueStorage";

/** The app's storage, which rejects writes while the phone's storage is full. */
export function createFakeStorage(phone: SimulatedPhone): KeyValueStorage {
  const storage = phone.appStorage;
  return {
    ...storage,
    async setItem(key, value) {
      if (phone.state.getState().isStorageFull) throw new Error("the simulated storage is full");
      await storage.setItem(key, value);
    },
  };
}
