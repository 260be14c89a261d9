import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { useRuntime } from "@/hooks/useRuntime";
import { turnOnNotifications } from "@/stores/alerts/requestNotificationPermission";

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner(): ReactElement | null {
  const runtime = useRuntime();
  const permission = useStore(runtime.stores.notifications, (state) => state.permission);
  if (permission === "granted") return null;
  return (
    <Banner
      icon="bell-off-outline"
      text="Notifications are off"
      detail={permission === "denied" ? "Open Settings" : "Turn on"}
      onPress={() => turnOnNotifications(runtime)}
    />
  );
}
