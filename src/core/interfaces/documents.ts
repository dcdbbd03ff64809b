export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** In pieces, so that a large file need not be held in memory at once. */
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** The system share sheet. In a desktop browser, a download or the print dialog. */
export interface ShareSheet {
  shareFile(file: OutgoingFile): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  /** Where there is no share sheet, the text goes to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  copyText(text: string): Promise<void>;
}

export interface IncomingFile {
  name: string;
  /** Known before reading, so that an oversized file can be refused. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pick(): Promise<IncomingFile | null>;
}
