import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useBackupRestore } from "@/hooks/useBackupRestore";
import { useRuntime } from "@/hooks/useRuntime";
import { exportBackup } from "@/stores/backup/backupActions";
import { RestorePreviewSheet } from "./RestorePreviewSheet";

export function BackupSection(): ReactElement {
  const runtime = useRuntime();
  const { colors } = useAppTheme();
  const { backup, error, isBusy, chooseFile, confirmRestore, cancelRestore } = useBackupRestore();
  return (
    <Section
      title="Backup"
      footnote="The file has your watchlist, holdings, alerts, feeds and settings, but not Pro or the holdings lock. It isn't encrypted, so keep it somewhere private."
    >
      <ListGroup>
        <ListRow
          icon="tray-arrow-up"
          title="Export backup"
          subtitle="Your data and settings in one file"
          onPress={() => exportBackup(runtime)}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Restore from backup"
          subtitle="Review it before anything changes"
          accessory={isBusy && <ActivityIndicator color={colors.primary} />}
          onPress={chooseFile}
        />
      </ListGroup>
      {backup && (
        <RestorePreviewSheet
          backup={backup}
          isRestoring={isBusy}
          onConfirm={() => confirmRestore(backup)}
          onClose={cancelRestore}
        />
      )}
      {error && (
        <ConfirmDialog
          title={error.title}
          message={`${error.explanation} Your data hasn't changed.`}
          confirmLabel="Choose a file"
          isDestructive={false}
          onConfirm={chooseFile}
          onCancel={cancelRestore}
        />
      )}
    </Section>
  );
}
