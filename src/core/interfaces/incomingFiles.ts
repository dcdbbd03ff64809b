import type { IncomingFile } from './documents';

/** Files that the system hands to the app. */
export interface IncomingFiles {
  /** What was last sent here through the share sheet. */
  shared(): IncomingFile[];
  /** The file behind "Open with", if the address names one on this device. */
  openedAt(address: string): IncomingFile[];
  /** Lets go of the system's copies, once they have been read. */
  release(): void;
}
