import { createStore, type StoreApi } from "zustand/vanilla";
import type { ServerState } from "@/dev/protocol";

export const NORMAL_CONDITIONS: Omit<ServerState, "clockOffsetMs"> = {
  isAirplaneMode: false,
  faults: { coinbase: "none", yahoo: "none", relay: "none", apns: "none" },
};

export function createServerState(): StoreApi<ServerState> {
  return createStore<ServerState>(() => ({ clockOffsetMs: 0, ...NORMAL_CONDITIONS }));
}
