import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSaving } from '@/components/form';
import { useLongTask } from '@/components/task/useLongTask';
import type { Progress } from '@/core/steps';
import { BOOKS_SHARE } from '@/core/backup/format';
import { recordBackup } from '@/core/backup/lastBackup';
import type { Backup } from '@/core/backup/readBackup';
import type { Problem, Result } from '@/core/result';
import { keeperPaths } from '@/navigation/paths';
import { useDevice } from '@/store/deviceContext';
import { usePurses } from '@/store/keeperContext';
import { useSharingActions } from '@/store/sharing/sharingContext';

interface Restoring {
  fraction: number | null;
  problem: Problem | null;
  /** Stores the purse, all or nothing, and opens it. */
  restore(): Promise<void>;
}

export function useRestore(backup: Backup): Restoring {
  const { t } = useTranslation();
  const { settings } = useDevice();
  const { noteRestored } = useSharingActions();
  const navigation = useNavigation();
  const putPurse = usePurses((state) => state.putPurse);
  const { fraction, run } = useLongTask();
  const { save, problem } = useSaving();
  const { snapshot } = backup;

  async function store(report: Progress): Promise<Result> {
    const booksShare = backup.photoCount > 0 ? BOOKS_SHARE : 1;
    const photos = backup.photos((part) => report(part * (1 - booksShare)));
    const stored = await putPurse(snapshot, photos, (part) => report(1 - booksShare * (1 - part)));
    if (!stored.ok) return stored;
    await noteRestored(snapshot.purse.id, backup.sharing);
    await recordBackup(settings, snapshot, backup.exportedAt);
    return stored;
  }

  async function storeAndOpen(report: Progress): Promise<void> {
    const restored = await save(() => store(report), t('backup.restore.done'));
    if (!restored || !navigation.isFocused()) return;
    // Screens of the purse as it was must not stay behind the new one.
    router.dismissTo('/');
    router.push(keeperPaths(snapshot.purse.id).home);
  }

  return { fraction, problem, restore: () => run(storeAndOpen) };
}
