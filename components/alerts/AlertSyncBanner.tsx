import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { useIsOnline } from "@/hooks/useQuote";
import { useStores } from "@/hooks/useRuntime";

/** Warns that the relay, which sends the alerts, may not have the rules as they are listed. */
export function AlertSyncBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const relayStatus = useStore(useStores().islandStatus, (state) => state.relayStatus);
  if (!isOnline) {
    return <Banner icon="cloud-off-outline" text="You're offline" detail="Changes apply later" />;
  }
  if (relayStatus === "unreachable" || relayStatus === "refused") {
    return (
      <Banner
        icon="cloud-alert-outline"
        text="Can't update alerts right now. Changes are saved and will apply later."
      />
    );
  }
  return null;
}
