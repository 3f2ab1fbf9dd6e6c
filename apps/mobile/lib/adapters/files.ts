export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  sizeBytes?: number;
  /** Appends the file to a multipart body. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FileAdapter {
  /** Offers the file to the share sheet, and removes it from the cache afterwards. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Returns undefined when the member cancels. */
  pickCsvFile(): Promise<PickedFile | undefined>;
}
