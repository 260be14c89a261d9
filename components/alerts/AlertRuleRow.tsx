import { memo, type ReactElement } from "react";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/ListRow";
import { Toggle } from "@/components/ui/Toggle";
import type { Tone } from "@/constants/tones";
import type { AlertRule } from "@/core/alerts/alertRule";
import { formatAlertCondition, formatLastFired } from "@/core/alerts/formatAlertRule";
import { useRuntime } from "@/hooks/useRuntime";

interface AlertRuleRowProps {
  rule: AlertRule;
  nowMs: number;
  onPress: (rule: AlertRule) => void;
}

export const AlertRuleRow = memo(function AlertRuleRow({
  rule,
  nowMs,
  onPress,
}: AlertRuleRowProps): ReactElement {
  const { services, stores } = useRuntime();
  const isPermitted = useStore(stores.notifications, (state) => state.permission === "granted");

  function getStatus({ enabled, lastFiredAt }: AlertRule): { text: string; tone?: Tone } {
    if (!enabled) return { text: "Off" };
    if (!isPermitted) return { text: "Notifications off", tone: "warning" };
    if (lastFiredAt === null) return { text: "Not sent yet" };
    return {
      text: formatLastFired(lastFiredAt, nowMs, services.device.getTzOffsetMin(lastFiredAt)),
    };
  }

  const title = formatAlertCondition(rule, services.device.locale);
  const status = getStatus(rule);
  return (
    <ListRow
      title={title}
      isTitleBold
      subtitle={status.text}
      subtitleTone={status.tone}
      onPress={() => onPress(rule)}
      accessory={
        <Toggle
          label={title}
          isOn={rule.enabled}
          onChange={(isOn) => stores.alertRules.setRuleEnabled(rule.id, isOn)}
        />
      }
    />
  );
});
