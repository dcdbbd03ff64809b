import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, Loading, Screen } from '@/components/ui';
import { RestoreRow } from '@/features/backup/components/RestoreRow';
import { DeletePurseButton } from '@/features/purses/components/DeletePurseButton';
import { problemText } from '@/i18n/translator';
import { keeperPaths } from '@/navigation/paths';
import { useDevice, usePreferences } from '@/store/deviceContext';
import { usePurses } from '@/store/keeperContext';
import { OpenPurseContext, type OpenPurse } from '@/store/openPurse';
import { readPhoto } from '@/store/photoFiles';

interface Props {
  purseId: string;
  children: ReactNode;
}

/** Opens one of the bookkeeper's own purses for the screens below it. */
export function StoredPurse({ purseId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const remember = usePreferences((state) => state.update);
  const openPurse = usePurses((state) => state.openPurse);
  const perform = usePurses((state) => state.perform);

  // A link can open another purse on top of this one, whose screens must keep their state.
  const latest = usePurses(({ open }) => (open?.purseId === purseId ? open.snapshot : null));
  const [loaded, setLoaded] = useState(latest);
  if (latest && latest !== loaded) setLoaded(latest);

  const isShown = !!loaded?.ok;
  useFocusEffect(useCallback(() => void openPurse(purseId), [openPurse, purseId]));
  useFocusEffect(
    useCallback(() => {
      if (isShown) remember({ lastPurseId: purseId });
    }, [isShown, remember, purseId]),
  );

  const access = useMemo<Omit<OpenPurse, 'snapshot'>>(
    () => ({
      viewer: 'keeper',
      paths: keeperPaths(purseId),
      loadPhoto: (photoId) => readPhoto(files, purseId, photoId),
      perform: (action, photos) => perform(purseId, action, photos),
    }),
    [files, perform, purseId],
  );
  const purse = useMemo(
    () => (loaded?.ok ? { ...access, snapshot: loaded.value } : null),
    [access, loaded],
  );

  if (purse) return <OpenPurseContext value={purse}>{children}</OpenPurseContext>;
  return (
    <Screen
      title={t('shell.purse')}
      onBack={() => router.dismissTo('/')}
      backLabel={t('shell.allPurses')}
    >
      {loaded && !loaded.ok ? (
        <>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('shell.cannotOpen')}
            message={problemText(t, loaded.problem)}
            action={{ label: t('common.tryAgain'), onPress: () => void openPurse(purseId) }}
          />
          {loaded.problem.code === 'purseDamaged' && (
            <>
              <ListCard>
                <RestoreRow />
              </ListCard>
              <DeletePurseButton purseId={purseId} />
            </>
          )}
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
