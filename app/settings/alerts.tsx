import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AlertsScreen } from "@/components/alerts/AlertsScreen";

export default function AlertsRoute(): ReactElement {
  const { tickerId } = useLocalSearchParams<{ tickerId?: string }>();
  return <AlertsScreen initialTickerId={tickerId} />;
}
