import { setStringAsync } from 'expo-clipboard';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { OutgoingFile, ShareSheet } from '@/core/interfaces/documents';

// In points. iOS ignores a page's CSS margins, and Android ignores these.
const MARGINS = { top: 45, bottom: 45, left: 40, right: 40 };
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'VI'];

// The receiving app may still be reading a file after the sheet has closed.
const KEPT_MS = 24 * 60 * 60 * 1000;

function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  for (const file of folder.list()) {
    if (file instanceof File && Date.now() - (file.lastModified ?? 0) > KEPT_MS) file.delete();
  }
  return new File(folder, name);
}

// Through a handle, because on iOS `file.write` crashes when it appends to a full disk.
async function fill(file: File, content: OutgoingFile['content']): Promise<void> {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const piece of content) handle.writeBytes(piece);
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const file = outgoingFile(name);
    await fill(file, content);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf(name, html) {
    const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
    // Without `textZoom`, Android would enlarge the text by the system's font size.
    const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS, textZoom: 100 });
    const printed = new File(uri);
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
