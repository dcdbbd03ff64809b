import type { CrashReports } from './crashReports';
import type { FilePicker, ShareSheet } from './documents';
import type { IncomingFiles } from './incomingFiles';
import type { PhotoSource } from './photos';
import type { PurseRepository } from './purseRepository';
import type { RelayReader, RelayWriter } from './relay';
import type { FileStore, KeyValueStore } from './storage';

/** What both builds need from the device. An entry point hands it in. */
export interface DeviceServices {
  appVersion: string;
  /** The user's languages as BCP 47 tags, best first. */
  locales: string[];
  localCurrency: string | null;
  now(): Date;
  newId(): string;
  randomBytes(length: number): Uint8Array;
  confirmByTouch(): void;
  settings: KeyValueStore;
  secrets: KeyValueStore;
  files: FileStore;
  shareSheet: ShareSheet;
  crashReports: CrashReports;
  /** Reports whether there is a network, at first and on each change, until told to stop. */
  watchConnection(listener: (online: boolean) => void): () => void;
}

export interface CrewServices extends DeviceServices {
  /** Null in a build without a relay address. */
  relay: RelayReader | null;
}

export interface KeeperServices extends DeviceServices {
  /** Null in a build without a relay address. */
  relay: RelayWriter | null;
  purses: PurseRepository;
  photos: PhotoSource;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  /** Where the crew's web app is served. */
  crewUrl: string | null;
  /** The bytes of a file that is bundled with the app. */
  readAsset(asset: number): Promise<Uint8Array>;
}
