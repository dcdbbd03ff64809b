import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { FilePicker } from '@/core/interfaces/documents';

export const filePicker: FilePicker = {
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      bytes: () => file.bytes(),
      // `file.slice` would load the whole file for each part.
      async read(start, end) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = start;
          return handle.readBytes(end - start);
        } finally {
          handle.close();
        }
      },
    };
  },
};
