import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { useRuntime } from "@/hooks/useRuntime";
import type { UnreadableEntry } from "@/stores/persistence/createPersistence";
import { exportUnreadableEntries } from "@/stores/persistence/exportUnreadableEntries";

interface UnreadableDataScreenProps {
  entries: UnreadableEntry[];
  onDiscarded: () => void;
}

export function UnreadableDataScreen({
  entries,
  onDiscarded,
}: UnreadableDataScreenProps): ReactElement {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const isNewerVersion = entries.some((entry) => entry.isNewerVersion);

  function discardEntries(): void {
    setIsConfirming(false);
    runtime.persistence.discardEntries(entries).then(onDiscarded, onDiscarded);
  }

  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="database-alert-outline"
          iconTone="warning"
          title={isNewerVersion ? "Skerry needs an update" : "Some data can't be read"}
          message={
            isNewerVersion
              ? "A newer version of Skerry saved your data. It is untouched, and updating the app will open it."
              : "Part of your saved data is damaged. It is untouched, so you can keep a copy before you start again."
          }
        >
          <Button
            icon="export-variant"
            label="Export a copy"
            onPress={() => exportUnreadableEntries(runtime, entries)}
          />
          <Button mode="destructive" label="Start again" onPress={() => setIsConfirming(true)} />
        </EmptyState>
      </ScreenContent>
      {isConfirming && (
        <ConfirmDialog
          title="Delete the unreadable data?"
          message="Everything that Skerry can still read is kept. This can't be undone."
          confirmLabel="Delete and start again"
          onConfirm={discardEntries}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
