import { base64 } from '@scure/base';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { between, withProgress, type Progress } from '@/core/steps';
import { useFormats } from '@/i18n/LocaleProvider';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse, type OpenPurse } from '@/store/openPurse';
import { purseStatement } from '../pdf/purseStatement';
import type { InlinePhotos } from '../pdf/receiptsSection';
import { ExportCard } from './ExportCard';

async function inlinePhotos(
  { snapshot, loadPhoto }: OpenPurse,
  report: Progress,
): Promise<InlinePhotos> {
  const photos = new Map<string, string>();
  for (const [index, { id }] of snapshot.receipts.entries()) {
    const jpeg = await loadPhoto(id);
    if (jpeg) photos.set(id, base64.encode(jpeg));
    await report((index + 1) / snapshot.receipts.length);
  }
  return photos;
}

export function StatementExport(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { shareSheet, now } = useDevice();
  const purse = useOpenPurse();
  const [withReceipts, setWithReceipts] = useState(false);
  const count = purse.snapshot.receipts.length;

  async function share(report: Progress): Promise<void> {
    const photosShare = withReceipts ? 0.8 : 0;
    const photos = withReceipts
      ? await inlinePhotos(purse, (part) => report(part * photosShare))
      : undefined;
    const madeAt = now().toISOString();
    const writing = purseStatement(t, formats, purse.snapshot, { madeAt, photos });
    const { name, page } = await withProgress(between(photosShare, 1, writing), report);
    await shareSheet.sharePdf(name, page);
  }

  return (
    <ExportCard format="pdf" icon="document-text-outline" share={share}>
      {count > 0 && (
        <SwitchRow
          label={t('exports.pdf.withReceipts')}
          hint={t('exports.pdf.photos', { count })}
          value={withReceipts}
          onChange={setWithReceipts}
        />
      )}
    </ExportCard>
  );
}
