import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import type { FileService } from "@/services/fileService";

/** Picks with the browser's file chooser and shares by downloading. */
export const browserFileService: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        const readText = async (): Promise<string> => legacyHookDecode(await file.arrayBuffer());
        resolve({ name: file.name, sizeBytes: file.size, readText });
      });
      input.click();
    }),

  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new File([text], name, { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
};
