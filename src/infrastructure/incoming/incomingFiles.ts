import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { IncomingFile } from '@/core/interfaces/documents';
import type { IncomingFiles } from '@/core/interfaces/incomingFiles';

function openedAt(address: string): IncomingFile[] {
  if (!/^(file|content):/.test(address)) return [];
  const file = new File(address);
  return [{ name: file.name, size: file.size, bytes: () => file.bytes() }];
}

export const incomingFiles: IncomingFiles = {
  // Not the resolved payloads: resolving fetches any web address that was shared.
  shared: () => getSharedPayloads().flatMap(({ value }) => openedAt(value)),
  openedAt,
  release() {
    clearSharedPayloads();
    // Where iOS copies a file that is opened with the app.
    const copies = new Directory(Paths.document, 'Inbox');
    if (copies.exists) copies.delete();
  },
};
