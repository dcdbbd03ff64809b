import { setStringAsync } from 'expo-clipboard';
import type { ShareSheet } from '@/core/interfaces/documents';

const DOWNLOAD_GRACE_MS = 60_000;

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const pieces: Blob[] = [];
    for await (const piece of content) pieces.push(new Blob([piece as BlobPart]));
    const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },
  async sharePdf(_name, html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
  async shareText(text) {
    await shareSheet.copyText(text);
    return 'copied';
  },
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The browser refused to copy');
  },
};
