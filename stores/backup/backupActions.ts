import { getLocalDate } from "@/core/time/localDay";
import { authorizeHoldingsAccess } from "../portfolio/holdingsLock";
import type { Runtime } from "../runtime";
import { BackupError, MAX_BACKUP_MEGABYTES } from "./backupError";
import { type Backup, parseBackup, serializeBackup } from "./backupFile";

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Presents the share sheet with a backup file, and reports a failure in a toast. */
export async function exportBackup(runtime: Runtime): Promise<void> {
  const { services, stores } = runtime;
  if (!(await authorizeHoldingsAccess(runtime))) return;
  const nowMs = services.clock.getNowMs();
  try {
    await services.files.shareFile({
      name: `skerry-backup-${getLocalDate(nowMs, services.device.getTzOffsetMin(nowMs))}.json`,
      mimeType: "application/json",
      text: serializeBackup(stores, nowMs),
    });
  } catch {
    stores.toast.showToast({ text: "Couldn't export the backup. Try again.", tone: "error" });
  }
}

/** Reads and validates a file without changing anything. Null means that the user cancelled. */
export async function pickBackup(runtime: Runtime): Promise<Backup | BackupError | null> {
  if (!(await authorizeHoldingsAccess(runtime))) return null;
  try {
    const file = await runtime.services.files.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return new BackupError("tooLarge");
    return parseBackup(runtime.stores, await file.readText());
  } catch (cause) {
    return cause instanceof BackupError ? cause : new BackupError("unreadable", { cause });
  }
}

/** Replaces every store in `backup`, or none of them if it resolves to an error. */
export async function restoreBackup(
  { persistence, stores }: Runtime,
  backup: Backup,
): Promise<BackupError | null> {
  try {
    await persistence.replaceStates(backup.states);
  } catch (cause) {
    return new BackupError("storageFailed", { cause });
  }
  stores.toast.showToast({ text: "Backup restored", tone: "success" });
  return null;
}
