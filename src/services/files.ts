export interface PickedFile {
  name: string;
  byteCount: number;
  readBase64(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Opens the share sheet with a UTF-8 file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the share sheet with text. */
  shareText(message: string): Promise<void>;
  /** Opens the mail composer. Resolves to false if the device has none. */
  composeMail(mail: { recipient: string; subject: string; body: string }): Promise<boolean>;
}
