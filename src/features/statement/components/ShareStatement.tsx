import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const sharing = useRef(false);
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function share(): Promise<void> {
    if (sharing.current) return;
    sharing.current = true;
    setState('busy');
    const { name, page } = statementPage(
      t,
      formats,
      snapshot.purse,
      statement,
      now().toISOString(),
    );
    await shareSheet.sharePdf(name, page).then(
      () => setState('idle'),
      () => setState('failed'),
    );
    sharing.current = false;
  }

  return (
    <Column>
      {state === 'failed' && <Banner tone="danger" message={t('statement.pdf.failed')} />}
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('statement.pdf.action')}
        busy={state === 'busy'}
        disabled={viewer === 'sample'}
        onPress={() => void share()}
      />
      {viewer === 'sample' && (
        <Text variant="small" tone="muted" align="center">
          {t('backup.make.notInSample')}
        </Text>
      )}
    </Column>
  );
}
