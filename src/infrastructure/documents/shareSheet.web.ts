import { setStringAsync } from 'expo-clipboard';
import type { ShareSheet } from '@/core/interfaces/documents';

const DOWNLOAD_GRACE_MS = 60_000;

/**
 * Whether a phone's share sheet opened. A browser refuses some kinds of file, and any share that
 * starts long after the tap. With a mouse, people expect a download instead.
 */
async function offerOnPhone(data: ShareData): Promise<boolean> {
  if (!matchMedia('(pointer: coarse)').matches || !navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: DOMException) => error.name === 'AbortError',
  );
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const pieces: Blob[] = [];
    for await (const piece of content) pieces.push(new Blob([piece as BlobPart]));
    const file = new File(pieces, name, { type: mimeType });
    if (!(await offerOnPhone({ files: [file] }))) download(file);
  },
  async sharePdf(name, html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    // Chromium names the PDF after the tab, not after the frame that it prints.
    const { title } = document;
    document.title = name.replace(/\.pdf$/, '');
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
    document.title = title;
  },
  async shareText(text) {
    if (await offerOnPhone({ text })) return 'shared';
    await shareSheet.copyText(text);
    return 'copied';
  },
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The browser refused to copy');
  },
};
