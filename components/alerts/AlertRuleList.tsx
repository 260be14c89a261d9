import type { ReactElement } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import type { AlertRule } from "@/core/alerts/alertRule";
import { MINUTE_MS } from "@/core/time/clock";
import { useNowMs } from "@/hooks/useNowMs";
import { AlertRuleRow } from "./AlertRuleRow";

interface AlertRuleListProps {
  rules: AlertRule[];
  onPressRule: (rule: AlertRule) => void;
}

export function AlertRuleList({ rules, onPressRule }: AlertRuleListProps): ReactElement {
  const nowMs = useNowMs(MINUTE_MS);
  return (
    <Section footnote="Alerts arrive even when Skerry is closed. Each one is sent at most once per time window.">
      <ListGroup>
        {rules.map((rule) => (
          <AlertRuleRow key={rule.id} rule={rule} nowMs={nowMs} onPress={onPressRule} />
        ))}
      </ListGroup>
    </Section>
  );
}
