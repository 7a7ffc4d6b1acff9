export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be called once. */
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Opens the system's share sheet. */
export interface SharingGateway {
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
  /** Removes the app's copies of exported lists and stickers, which hold names and routes. */
  deleteSharedFiles(): Promise<void>;
}
