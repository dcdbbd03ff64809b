import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@/core/interfaces/documents';

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

export const filePicker: FilePicker = {
  async pick() {
    // By default the library reads the whole file into a data address first.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      bytes: () => bytesOf(file),
      read: (start, end) => bytesOf(file.slice(start, end)),
    };
  },
};
