import { usePathname, useRouter } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { getRemainingFreeSeconds } from "@/stores/island/freeTime";
import { useRuntime } from "./useRuntime";

const PAYWALL_PATH = "/paywall";
export const LIMIT_PAYWALL_PATH = `${PAYWALL_PATH}?reason=limit`;

/** Opens the Paywall once, as soon as the app is open after the free minutes have run out. */
export function useLimitPaywall(): void {
  const runtime = useRuntime();
  const router = useRouter();
  const isPaywallOpen = usePathname() === PAYWALL_PATH;
  const isPaywallDue = useStore(runtime.stores.islandSession, (session) => session.isPaywallDue);

  useEffect(() => {
    if (!isPaywallDue) return;
    const subscription = runtime.services.device.isActive$.subscribe((isActive) => {
      if (!isActive) return;
      runtime.stores.islandSession.dispatchEvent({ type: "paywallShown" });
      // Midnight or a purchase may have lifted the limit since it was reached.
      if (!isPaywallOpen && getRemainingFreeSeconds(runtime) === 0) router.push(LIMIT_PAYWALL_PATH);
    });
    return () => subscription.unsubscribe();
  }, [isPaywallDue, isPaywallOpen, router, runtime]);
}
