import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService } from "../fileService";

export const iosFileService: FileService = {
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (canceled) return null;
    return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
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
