import { createStore, type StoreApi } from "zustand/vanilla";
import type { AuthenticationResult, BiometricsService } from "@/services/biometricsService";

interface FakeBiometricsState {
  /** The outcome of every prompt. */
  result: AuthenticationResult;
  promptCount: number;
}

export interface FakeBiometrics extends BiometricsService {
  state: StoreApi<FakeBiometricsState>;
}

export function createFakeBiometrics(): FakeBiometrics {
  const state = createStore<FakeBiometricsState>(() => ({ result: "succeeded", promptCount: 0 }));
  return {
    state,
    getMethod: async () => (state.getState().result === "passcodeNotSet" ? "passcode" : "faceId"),
    async authenticate() {
      state.setState(({ promptCount }) => ({ promptCount: promptCount + 1 }));
      return state.getState().result;
    },
  };
}
