import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/ListRow";
import { useStores } from "@/hooks/useRuntime";

export function AlertsRow(): ReactElement {
  const router = useRouter();
  const enabledCount = useStore(
    useStores().alertRules,
    ({ rules }) => rules.filter((rule) => rule.enabled).length,
  );
  return (
    <ListRow
      icon="bell-outline"
      title="Alerts"
      value={enabledCount > 0 ? `${enabledCount} on` : undefined}
      onPress={() => router.push("/settings/alerts")}
    />
  );
}
