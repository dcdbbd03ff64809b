import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '@/core/interfaces/documents';

export const filePicker: FilePicker = {
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = asset.file ?? new File(asset.uri);
    return { name: asset.name, size: file.size, bytes: () => file.bytes() };
  },
};
