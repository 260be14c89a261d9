import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { AlertRule } from "@/core/alerts/alertRule";
import { formatAlertCondition } from "@/core/alerts/formatAlertRule";
import { useLocale, useStores } from "@/hooks/useRuntime";

interface DeleteAlertButtonProps {
  rule: AlertRule;
  onDeleted: () => void;
}

export function DeleteAlertButton({ rule, onDeleted }: DeleteAlertButtonProps): ReactElement {
  const { alertRules } = useStores();
  const locale = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRule(): void {
    alertRules.removeRule(rule.id);
    onDeleted();
  }

  return (
    <>
      <Button mode="destructive" label="Delete" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this alert?"
          message={formatAlertCondition(rule, locale)}
          confirmLabel="Delete alert"
          onConfirm={deleteRule}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
