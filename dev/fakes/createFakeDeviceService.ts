import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import { version } from "@/package.json";
import type { DeviceService } from "@/services/deviceService";
import { observeStore } from "@/stores/observeStore";

export interface FakeDeviceService extends DeviceService {
  /** What the app last asked iOS to open or share. The preview shows it and goes nowhere. */
  handoff: StoreApi<{ description: string | null }>;
}

export function createFakeDeviceService(phone: SimulatedPhone): FakeDeviceService {
  const handoff = createStore<{ description: string | null }>(() => ({ description: null }));
  return {
    handoff,
    appVersion: version,
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    isActive$: observeStore(phone.state, (state) => state.screen === "app"),
    isObscured$: observeStore(phone.state, (state) => state.screen !== "app"),
    isOnline$: observeStore(phone.state, (state) => !state.isAirplaneMode),
    getModelId: () => phone.state.getState().modelId,
    getTzOffsetMin: (timeMs) =>
      phone.state.getState().tzOffsetMin ?? 0 - new Date(timeMs).getTimezoneOffset(),
    createUuid: randomUUID,
    openSystemSettings: async () => handoff.setState({ description: "Opened Settings" }),
    openUrl: async (url) => handoff.setState({ description: `Opened ${url}` }),
    shareUrl: async (url) => handoff.setState({ description: `Shared ${url}` }),
  };
}
