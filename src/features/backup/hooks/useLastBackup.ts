import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countEntriesSince, readLastBackup, type LastBackup } from '@/core/backup/lastBackup';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';

interface BackupStanding {
  /** Null when there is none. Undefined until read, and for a purse that is not the user's own. */
  last: LastBackup | null | undefined;
  /** Says how many entries it lacks, if any. */
  reminder: string | null;
  reload(): void;
}

export function useLastBackup(): BackupStanding {
  const { t } = useTranslation();
  const { settings } = useDevice();
  const { snapshot, viewer } = useOpenPurse();
  const purseId = snapshot.purse.id;
  const [last, setLast] = useState<BackupStanding['last']>();

  const reload = useCallback(() => {
    if (viewer === 'keeper') void readLastBackup(settings, purseId).then(setLast);
  }, [settings, purseId, viewer]);
  useFocusEffect(reload);

  const count = last === undefined ? 0 : countEntriesSince(last, snapshot);
  const reminder = count > 0 ? t(last ? 'backup.newer' : 'backup.unsaved', { count }) : null;
  return { last, reminder, reload };
}
