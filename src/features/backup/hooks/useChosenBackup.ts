import { useRef, useState } from 'react';
import { useLongTask } from '@/components/task/useLongTask';
import type { BackupResult } from '@/core/backup/format';
import type { Progress } from '@/core/steps';
import { readBackup, type Backup } from '@/core/backup/readBackup';
import type { SeekableFile } from '@/core/interfaces/documents';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, succeed } from '@/core/result';
import { useKeeperServices, usePurses } from '@/store/keeperContext';

export interface RestorePlan {
  backup: Backup;
  /** The same purse as it is on this device now, if it is. */
  replaces: Snapshot | 'damaged' | null;
}

interface ChosenBackup {
  /** Null until a file has been chosen. */
  plan: BackupResult<RestorePlan> | null;
  checking: number | null;
  choose(): Promise<void>;
}

export function useChosenBackup(): ChosenBackup {
  const { filePicker } = useKeeperServices();
  const readPurse = usePurses((state) => state.readPurse);
  const { fraction, run } = useLongTask();
  const [plan, setPlan] = useState<ChosenBackup['plan']>(null);
  // A phone refuses to open a second picker, which a double tap would ask for.
  const picking = useRef(false);

  async function planFor(file: SeekableFile, report: Progress): Promise<BackupResult<RestorePlan>> {
    const read = await readBackup(file, report);
    if (!read.ok) return read;
    const backup = read.value;
    const current = await readPurse(backup.snapshot.purse.id);
    if (current.ok) return succeed({ backup, replaces: current.value });
    if (current.problem.code === 'purseNotFound') return succeed({ backup, replaces: null });
    if (current.problem.code === 'purseDamaged') return succeed({ backup, replaces: 'damaged' });
    return current;
  }

  async function choose(): Promise<void> {
    if (picking.current) return;
    picking.current = true;
    const file = await filePicker.pick().catch(() => setPlan(fail('fileUnreadable')));
    picking.current = false;
    if (file) await run(async (report) => setPlan(await planFor(file, report)));
  }

  return { plan, checking: fraction, choose };
}
