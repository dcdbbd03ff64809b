import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, IconTile, Row, Text, type IconName } from '@/components/ui';
import type { Progress } from '@/core/steps';
import { storageFailure } from '@/core/storageFailure';
import { TaskProgress } from '@/features/backup/components/TaskProgress';
import { useLongTask } from '@/features/backup/hooks/useLongTask';
import { useOpenPurse } from '@/store/openPurse';

interface Props {
  format: 'pdf' | 'csv';
  icon: IconName;
  share(report: Progress): Promise<void>;
  /** The export's options. */
  children?: ReactNode;
}

export function ExportCard({ format, icon, share, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { viewer } = useOpenPurse();
  const { fraction, run } = useLongTask();
  const [failure, setFailure] = useState<string | null>(null);

  function start(): void {
    setFailure(null);
    run(share).catch((error: unknown) => {
      const full = storageFailure(error).problem.code === 'storageFull';
      setFailure(t(full ? 'problems.storageFull' : `exports.${format}.failed`));
    });
  }

  return (
    <Card testID={`export-${format}`}>
      <Row gap="md" align="start">
        <IconTile name={icon} />
        <Column gap="none" grow>
          <Text variant="strong">{t(`exports.${format}.title`)}</Text>
          <Text variant="small" tone="muted">
            {t(`exports.${format}.about`)}
          </Text>
        </Column>
      </Row>
      {children}
      {failure && <Banner tone="danger" message={failure} />}
      {!!fraction && <TaskProgress label={t('exports.working')} fraction={fraction} />}
      <Button
        kind="secondary"
        icon="share-outline"
        label={t(`exports.${format}.action`)}
        busy={fraction !== null}
        disabled={viewer === 'sample'}
        onPress={start}
      />
    </Card>
  );
}
