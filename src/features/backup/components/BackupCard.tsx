import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useLongTask } from '@/components/task/useLongTask';
import { Banner, Button, Card, CardHeading } from '@/components/ui';
import { useFormats } from '@/i18n/LocaleProvider';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { useSharingActions } from '@/store/sharing/sharingContext';
import { backupProblemText } from '../backupProblemText';
import { useLastBackup } from '../hooks/useLastBackup';
import { shareBackup } from '../shareBackup';

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const { instant } = useFormats();
  const device = useDevice();
  const { deleteAccessOf } = useSharingActions();
  const { snapshot, loadPhoto, viewer } = useOpenPurse();
  const { last, reminder, reload } = useLastBackup();
  const { fraction, run } = useLongTask();
  const [outcome, setOutcome] = useState<Awaited<ReturnType<typeof shareBackup>> | null>(null);

  const backUp = (): Promise<void> =>
    run(async (report) => {
      setOutcome(null);
      const sharing = await deleteAccessOf(snapshot.purse.id);
      setOutcome(await shareBackup(device, { snapshot, sharing, loadPhoto }, report));
      reload();
    });

  return (
    <Card>
      <CardHeading
        icon="archive-outline"
        title={t('backup.make.title')}
        detail={t('backup.make.about')}
      />
      {last !== undefined && (
        <Banner
          tone={last && !reminder ? 'accent' : 'muted'}
          title={reminder ?? undefined}
          message={
            last ? t('backup.make.last', { when: instant(last.at) }) : t('backup.make.never')
          }
        />
      )}
      {outcome?.ok === false && (
        <Banner
          tone="danger"
          title={t('backup.make.failed')}
          message={backupProblemText(t, outcome.problem)}
        />
      )}
      {outcome?.ok && outcome.value.lostPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('backup.lostPhotos', { count: outcome.value.lostPhotoCount })}
        />
      )}
      {fraction !== null && <TaskProgress label={t('backup.make.working')} fraction={fraction} />}
      <Button
        icon="share-outline"
        label={t('backup.make.action')}
        busy={fraction !== null}
        disabled={viewer !== 'keeper'}
        onPress={() => void backUp()}
      />
    </Card>
  );
}
