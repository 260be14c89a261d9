import { authorizeHoldingsAccess } from "../portfolio/holdingsLock";
import type { Runtime } from "../runtime";
import type { UnreadableEntry } from "./createPersistence";

/** Shares the stored text of each entry, unchanged, as one JSON object by storage key. */
export async function exportUnreadableEntries(
  runtime: Runtime,
  entries: UnreadableEntry[],
): Promise<void> {
  const { services, stores } = runtime;
  // The entries can include holdings.
  if (!(await authorizeHoldingsAccess(runtime))) return;
  const textsByKey = Object.fromEntries(entries.map(({ key, text }) => [key, text]));
  try {
    await services.files.shareFile({
      name: "skerry-unreadable-data.json",
      mimeType: "application/json",
      text: JSON.stringify(textsByKey, null, 2),
    });
  } catch {
    stores.toast.showToast({ text: "Couldn't export the copy. Try again.", tone: "error" });
  }
}
