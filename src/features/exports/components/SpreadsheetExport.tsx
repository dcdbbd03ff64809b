import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withProgress, type Progress } from '@/core/steps';
import { useFormats } from '@/i18n/LocaleProvider';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { ledgerSheet } from '../csv/ledgerSheet';
import { ExportCard } from './ExportCard';

export function SpreadsheetExport(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { shareSheet } = useDevice();
  const { snapshot } = useOpenPurse();

  async function share(report: Progress): Promise<void> {
    const { name, bytes } = await withProgress(ledgerSheet(t, formats, snapshot), report);
    await shareSheet.shareFile({ name, mimeType: 'text/csv', content: [bytes] });
  }

  return <ExportCard format="csv" icon="grid-outline" share={share} />;
}
