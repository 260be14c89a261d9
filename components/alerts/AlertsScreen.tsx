import { type ReactElement, useCallback, useState } from "react";
import { useStore } from "zustand";
import { CircleButton } from "@/components/ui/CircleButton";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import type { AlertRule } from "@/core/alerts/alertRule";
import { useStores } from "@/hooks/useRuntime";
import { AlertFormSheet } from "./AlertFormSheet";
import { AlertRuleList } from "./AlertRuleList";
import { AlertSyncBanner } from "./AlertSyncBanner";
import { AlertsEmptyState } from "./AlertsEmptyState";
import { NotificationsOffBanner } from "./NotificationsOffBanner";

interface AlertsScreenProps {
  /** Opens the form for a new rule on this ticker. */
  initialTickerId?: string;
}

export function AlertsScreen({ initialTickerId }: AlertsScreenProps): ReactElement {
  const { alertRules, watchlist } = useStores();
  const rules = useStore(alertRules, (state) => state.rules);
  const firstTickerId = useStore(watchlist, (state) => state.items[0]?.ticker.id);
  const [form, setForm] = useState<{ tickerId: string; rule?: AlertRule } | null>(
    initialTickerId && firstTickerId ? { tickerId: initialTickerId } : null,
  );

  const createRule = firstTickerId ? () => setForm({ tickerId: firstTickerId }) : undefined;
  const editRule = useCallback((rule: AlertRule) => setForm({ tickerId: rule.tickerId, rule }), []);

  return (
    <Screen>
      <StackHeader title="Alerts">
        {createRule && <CircleButton icon="plus" label="New alert" onPress={createRule} />}
      </StackHeader>
      <ScreenContent>
        <NotificationsOffBanner />
        <AlertSyncBanner />
        {rules.length > 0 ? (
          <AlertRuleList rules={rules} onPressRule={editRule} />
        ) : (
          <AlertsEmptyState onCreate={createRule} />
        )}
      </ScreenContent>
      {form && <AlertFormSheet {...form} onClose={() => setForm(null)} />}
    </Screen>
  );
}
