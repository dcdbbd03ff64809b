import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskProgress } from '@/components/task/TaskProgress';
import { Banner, Button, Section, useQuestion } from '@/components/ui';
import { countEntriesLost } from '@/core/backup/lastBackup';
import { problemText } from '@/i18n/translator';
import type { RestorePlan } from '../hooks/useChosenBackup';
import { useRestore } from '../hooks/useRestore';
import { PurseFacts } from './PurseFacts';
import { RestoreFrame } from './RestoreFrame';

function consequenceOf(t: TFunction, { backup, replaces }: RestorePlan): string {
  if (!replaces) return t('backup.restore.adds');
  if (replaces === 'damaged') return t('backup.restore.replacesDamaged');
  const count = countEntriesLost(replaces, backup.snapshot);
  return count > 0 ? t('backup.restore.losesEntries', { count }) : t('backup.restore.losesChanges');
}

interface Props {
  plan: RestorePlan;
  onChooseAnother(): void;
}

export function RestorePreview({ plan, onChooseAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const { backup, replaces } = plan;
  const { restore, fraction, problem } = useRestore(backup);
  const { ask, dialog } = useQuestion();
  const consequence = useMemo(() => consequenceOf(t, plan), [t, plan]);

  async function confirmAndReplace(): Promise<void> {
    const confirmed = await ask({
      title: t('backup.restore.question'),
      message: consequence,
      answers: [{ label: t('backup.restore.replaceForGood'), kind: 'danger', value: true }],
    });
    if (confirmed) await restore();
  }

  const footer =
    fraction === null ? (
      <>
        {problem && (
          <Banner
            tone="danger"
            title={t('backup.restore.failed')}
            message={problemText(t, problem)}
          />
        )}
        <Button
          label={t(replaces ? 'backup.restore.replace' : 'backup.restore.confirm')}
          onPress={() => void (replaces ? confirmAndReplace() : restore())}
        />
      </>
    ) : (
      <TaskProgress label={t('backup.restore.working')} fraction={fraction} />
    );

  return (
    <RestoreFrame footer={footer}>
      <Banner tone={replaces ? 'warning' : 'accent'} message={consequence} />
      <Section title={t('backup.restore.inBackup')} testID="in-backup">
        <PurseFacts {...backup} />
        {backup.lostPhotoCount > 0 && (
          <Banner message={t('backup.lostPhotos', { count: backup.lostPhotoCount })} />
        )}
      </Section>
      {replaces && replaces !== 'damaged' && (
        <Section title={t('backup.restore.onDevice')} testID="on-device">
          <PurseFacts snapshot={replaces} />
        </Section>
      )}
      <Button
        kind="quiet"
        label={t('backup.restore.chooseAnother')}
        disabled={fraction !== null}
        onPress={onChooseAnother}
      />
      {dialog}
    </RestoreFrame>
  );
}
