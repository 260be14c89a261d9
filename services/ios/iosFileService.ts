import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService } from "../fileService";

/** The picker returns a temporary copy, which can contain holdings and must not outlive the read. */
async function readPickedCopy(file: File): Promise<string> {
  try {
    return legacyHookDecode(await file.bytes());
  } finally {
    file.delete();
  }
}

export const iosFileService: FileService = {
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (canceled) return null;
    return { name: file.name, sizeBytes: file.size, readText: () => readPickedCopy(file) };
  },

  async shareFile({ name, mimeType, text }) {
    // The cache directory is not part of the iCloud backup.
    const file = new File(Paths.cache, name);
    await file.write(text);
    try {
      await shareAsync(file.uri, { mimeType });
    } finally {
      file.delete();
    }
  },
};
