import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLongTask } from '@/components/task/useLongTask';
import { Banner, Button, Column, Text } from '@/components/ui';
import type { Statement } from '@/core/logic/personStatement';
import { useFormats } from '@/i18n/LocaleProvider';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { statementPage } from '../statementPage';

export function ShareStatement({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { shareSheet, now } = useDevice();
  const { snapshot, viewer } = useOpenPurse();
  const { fraction, run } = useLongTask();
  const [failed, setFailed] = useState(false);

  async function share(): Promise<void> {
    setFailed(false);
    const madeAt = now().toISOString();
    const { name, page } = statementPage(t, formats, snapshot.purse, statement, madeAt);
    await shareSheet.sharePdf(name, page).catch(() => setFailed(true));
  }

  return (
    <Column>
      {failed && <Banner tone="danger" message={t('statement.pdf.failed')} />}
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('statement.pdf.action')}
        busy={fraction !== null}
        disabled={viewer === 'sample'}
        onPress={() => void run(share)}
      />
      {viewer === 'sample' && (
        <Text variant="small" tone="muted" align="center">
          {t('backup.make.notInSample')}
        </Text>
      )}
    </Column>
  );
}
