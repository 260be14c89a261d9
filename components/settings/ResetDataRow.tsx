import { type ReactElement, useState } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListRow } from "@/components/ui/ListRow";
import { useRuntime } from "@/hooks/useRuntime";
import { resetAllData } from "@/stores/backup/resetAllData";

export function ResetDataRow(): ReactElement {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    resetAllData(runtime);
  }

  return (
    <>
      <ListRow
        title="Reset all data"
        titleTone="loss"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Reset all data?"
          message="This ends the island and erases your watchlist, holdings, alerts, feeds and settings, along with your record on Skerry's server. It can't be undone, and it doesn't cancel a subscription."
          confirmLabel="Erase everything"
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
