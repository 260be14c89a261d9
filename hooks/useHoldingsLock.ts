import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { AuthenticationMethod } from "@/services/biometricsService";
import { useServices, useStores } from "./useRuntime";

const NAME_BY_METHOD: Record<AuthenticationMethod, string> = {
  faceId: "Face ID",
  touchId: "Touch ID",
  passcode: "passcode",
};

/** "obscured" is unlocked but not frontmost, as in the app switcher. */
export function useHoldingsVisibility(): "visible" | "obscured" | "locked" {
  const { holdingsLock, holdingsAccess } = useStores();
  const isEnabled = useStore(holdingsLock, (state) => state.isEnabled);
  return useStore(holdingsAccess, ({ isAuthenticated, isObscured }) => {
    if (!isEnabled) return "visible";
    if (!isAuthenticated) return "locked";
    return isObscured ? "obscured" : "visible";
  });
}

/** Returns "Face ID", "Touch ID" or "passcode". */
export function useAuthenticationName(): string {
  const { biometrics } = useServices();
  const [method, setMethod] = useState<AuthenticationMethod>("faceId");
  useEffect(() => {
    biometrics.getMethod().then(setMethod, () => setMethod("passcode"));
  }, [biometrics]);
  return NAME_BY_METHOD[method];
}
