export interface PickedDocument {
  readonly name: string;
  readonly mimeType: string;
  readonly sizeBytes: number;
  /** For `FormData`, which then sends the file without passing it through JavaScript. */
  readonly formPart: Blob;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Offers files of `mimeTypes`, by default all. Resolves to undefined if the user cancels. */
  pickDocument(mimeTypes?: readonly string[]): Promise<PickedDocument | undefined>;
}

export interface SharedFile {
  /** A file name, not a path. */
  readonly name: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

export interface FileSharing {
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface FileViewer {
  /** Opens the system's viewer or, for a type that it cannot show, the share sheet. */
  viewFile(file: SharedFile): Promise<void>;
}

export interface Printer {
  /** Opens the system's print dialog for A4 paper. Cancelling it is not an error. */
  printHtml(html: string): Promise<void>;
}
