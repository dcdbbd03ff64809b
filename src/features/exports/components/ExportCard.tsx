import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useLongTask } from '@/components/task/useLongTask';
import { Banner, Button, Card, CardHeading, type IconName } from '@/components/ui';
import type { Progress } from '@/core/steps';
import { storageFailure } from '@/core/storageFailure';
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
      <CardHeading
        icon={icon}
        title={t(`exports.${format}.title`)}
        detail={t(`exports.${format}.about`)}
      />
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
