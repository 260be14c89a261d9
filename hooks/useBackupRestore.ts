import { useState } from "react";
import { pickBackup, restoreBackup } from "@/stores/backup/backupActions";
import { BackupError } from "@/stores/backup/backupError";
import type { Backup } from "@/stores/backup/backupFile";
import { useRuntime } from "./useRuntime";

interface BackupRestore {
  /** A valid backup that waits for confirmation. */
  backup: Backup | null;
  error: BackupError | null;
  isBusy: boolean;
  chooseFile(): Promise<void>;
  confirmRestore(backup: Backup): Promise<void>;
  cancelRestore(): void;
}

export function useBackupRestore(): BackupRestore {
  const runtime = useRuntime();
  const [result, setResult] = useState<Backup | BackupError | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runStep(step: () => Promise<Backup | BackupError | null>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setResult(await step());
    setIsBusy(false);
  }

  return {
    backup: result instanceof BackupError ? null : result,
    error: result instanceof BackupError ? result : null,
    isBusy,
    chooseFile: () => runStep(() => pickBackup(runtime)),
    confirmRestore: (backup) => runStep(() => restoreBackup(runtime, backup)),
    cancelRestore: () => setResult(null),
  };
}
