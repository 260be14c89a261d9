export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes UTF-8, or UTF-16 with a byte order mark. Can be called once. */
  readText(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Presents the share sheet and leaves no copy of the file behind. */
  shareFile(file: SharedFile): Promise<void>;
}
