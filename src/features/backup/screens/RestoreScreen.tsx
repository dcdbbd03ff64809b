import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner } from '@/components/form';
import { Button, Screen, Text } from '@/components/ui';
import { readBackup } from '@/core/backup/readBackup';
import type { Snapshot } from '@/core/models/snapshot';
import type { Problem } from '@/core/result';
import { goBack } from '@/navigation/goBack';
import { keeperPaths } from '@/navigation/paths';
import { useKeeperServices, usePurses } from '@/store/keeperContext';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useKeeperServices();
  const putPurse = usePurses((state) => state.putPurse);
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function choose(): Promise<void> {
    const file = await filePicker.pick();
    if (!file) return;
    const backup = readBackup(await file.bytes());
    setSnapshot(backup.ok ? backup.value.snapshot : null);
    setProblem(backup.ok ? null : backup.problem);
  }

  async function restore(chosen: Snapshot): Promise<void> {
    const saved = await putPurse(chosen);
    if (saved.ok) router.replace(keeperPaths(chosen.purse.id).home);
    else setProblem(saved.problem);
  }

  return (
    <Screen title={t('backup.restore.title')} onBack={() => goBack('/')}>
      <ProblemBanner problem={problem} />
      <Button label={t('backup.restore.choose')} kind="secondary" onPress={() => void choose()} />
      {snapshot && (
        <>
          <Text variant="heading">{snapshot.purse.name}</Text>
          <Button label={t('backup.restore.confirm')} onPress={() => void restore(snapshot)} />
        </>
      )}
    </Screen>
  );
}
