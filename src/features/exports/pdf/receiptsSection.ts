import { findReceipt, inLedgerOrder } from '@/core/logic/ledger';
import { describeEntry } from '@/features/ledger/describeEntry';
import { html, type Markup } from '../html';
import type { Wording } from './wording';

/** By receipt id, the JPEG in base64. They are inlined, because iOS prints a file's address blank. */
export type InlinePhotos = ReadonlyMap<string, string>;

export function receiptsSection(wording: Wording, photos: InlinePhotos): Markup | null {
  const { t, formats, snapshot, day, numberOf } = wording;
  const receipts = inLedgerOrder(snapshot).flatMap((entry) => {
    const receipt = findReceipt(snapshot, entry.id);
    if (!receipt) return [];
    const { title, amount, struck } = describeEntry(t, formats, snapshot, entry);
    const caption = t('exports.pdf.receipts.caption', { number: numberOf(entry.id), title });
    const jpeg = photos.get(receipt.id);
    const picture = jpeg
      ? html`<img alt="${caption}" src="data:image/jpeg;base64,${jpeg}" />`
      : html`<p class="quiet">${t('exports.pdf.receipts.missing')}</p>`;
    return html`<figure>
      <figcaption>
        <b>${caption}</b><small>${day(entry.date)} · ${amount}</small>
        ${struck && html`<small class="reason">${struck}</small>`}
      </figcaption>
      ${picture}
    </figure>`;
  });
  return receipts.length > 0 ? html`${receipts}` : null;
}
