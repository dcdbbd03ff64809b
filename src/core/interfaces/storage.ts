/** Methods reject when the device's storage fails. */
export interface KeyValueStore {
  /** A key is made of letters, digits, `.`, `-` and `_`, as the phones' secure stores demand. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Files by folder and name, never by address: the app's folder moves between iOS updates. */
export interface FileStore {
  read(folder: string, name: string): Promise<Uint8Array | null>;
  /** A reader never finds half a file. */
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  list(folder: string): Promise<string[]>;
  remove(folder: string, name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}
