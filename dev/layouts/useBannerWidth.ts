import { useStore } from "zustand";
import { getPhoneModel } from "@/dev/phone/phoneModels";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";

const SCREEN_MARGIN = 11;

/** Returns the width of the expanded island and of the Lock Screen banner. */
export function useBannerWidth(phone: SimulatedPhone): number {
  return useStore(phone.state, (state) => getPhoneModel(state.modelId).width - 2 * SCREEN_MARGIN);
}
