import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { PendingRemoval } from "@/hooks/useRemoveTicker";

interface RemoveTickerDialogProps {
  removal: PendingRemoval;
}

export function RemoveTickerDialog({ removal }: RemoveTickerDialogProps): ReactElement {
  const { tickerId, ruleCount, confirmRemoval, cancelRemoval } = removal;
  return (
    <ConfirmDialog
      title={`Remove ${getDisplaySymbol(tickerId)}?`}
      message={`Its ${ruleCount === 1 ? "alert" : `${ruleCount} alerts`} will be deleted too.`}
      confirmLabel="Remove"
      onConfirm={confirmRemoval}
      onCancel={cancelRemoval}
    />
  );
}
