import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '@/core/interfaces/documents';

function outgoingFile(name: string): File {
  const file = new File(Paths.cache, 'outgoing', name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const file = outgoingFile(name);
    for await (const piece of content) file.write(piece, { append: true });
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf(name, html) {
    const printed = new File((await printToFileAsync({ html })).uri);
    await printed.move(outgoingFile(name), { overwrite: true });
    await shareAsync(printed.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
