import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { hasDynamicIsland } from "@/core/island/hasDynamicIsland";
import { useRuntime } from "@/hooks/useRuntime";

/** Explains what this phone or its settings keep the island from doing. */
export function IslandNotices(): ReactElement {
  const { services, stores } = useRuntime();
  const hasIsland = hasDynamicIsland(services.device.getModelId(), useSafeAreaInsets().top);
  const areActivitiesEnabled = useStore(stores.islandStatus, (state) => state.areActivitiesEnabled);
  return (
    <>
      {!hasIsland && (
        <Banner
          icon="information-outline"
          tone="primary"
          text="This phone has no island; Lock Screen and widgets still work."
        />
      )}
      {!areActivitiesEnabled && (
        <Banner
          icon="alert-circle-outline"
          text="Live Activities are off"
          detail="Open Settings"
          onPress={services.device.openSystemSettings}
        />
      )}
    </>
  );
}
