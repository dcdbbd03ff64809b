import pLimit from 'p-limit';
import type { FileStore } from '@/core/interfaces/storage';

/** Unsaved work in one purse. It is a safety net, so a storage failure never stops a form. */
export interface DraftFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array | null>;
  /** Null removes the file. */
  write(name: string, bytes: Uint8Array | null): Promise<void>;
  removeAll(): Promise<void>;
}

// A slow write must not bring back a draft that was removed after it.
const inTurn = pLimit(1);

export function draftFiles(files: FileStore, purseId: string): DraftFiles {
  const folder = `drafts-${purseId}`;
  return {
    names: () => inTurn(() => files.list(folder)).catch(() => []),
    read: (name) => inTurn(() => files.read(folder, name)).catch(() => null),
    write: (name, bytes) =>
      inTurn(() => (bytes ? files.write(folder, name, bytes) : files.remove(folder, name))).catch(
        () => undefined,
      ),
    removeAll: () => inTurn(() => files.removeFolder(folder)).catch(() => undefined),
  };
}
