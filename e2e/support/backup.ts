import sampleBackup from "@/stores/backup/__tests__/fixtures/backup-v1.json";
import type { Preview } from "./preview";

export const SAMPLE_BACKUP_TEXT = JSON.stringify(sampleBackup);

/** Picks a file that contains `text` on the "Export and import" page. */
export async function chooseBackupFile(preview: Preview, text: string) {
  const fileChooser = preview.page.waitForEvent("filechooser");
  await preview.getButton(/Restore from backup/).click();
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
