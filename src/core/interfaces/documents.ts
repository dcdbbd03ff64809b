export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** In pieces, so that a large file need not be held in memory at once. */
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/**
 * The system share sheet. In a desktop browser, a download or the print dialog. Phones do not say
 * whether the user went through with it, so closing the sheet resolves like sharing.
 */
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

/** A file that can be read in parts, so that a large one is never in memory at once. */
export interface SeekableFile {
  size: number;
  /** Stops short at the end of the file. */
  read(start: number, end: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pick(): Promise<(IncomingFile & SeekableFile) | null>;
}
