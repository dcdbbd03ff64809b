import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  FloatingAdd,
  IconTile,
  ListCard,
  ListRow,
  Loading,
  Screen,
} from '@/components/ui';
import { RestoreRow } from '@/features/backup/components/RestoreRow';
import { HeldNotice } from '@/features/inbound/components/HeldNotice';
import { PreferencesButton } from '@/features/settings/components/PreferencesLinks';
import { problemText } from '@/i18n/translator';
import { keeperPaths, SAMPLE_ID } from '@/navigation/paths';
import { usePurses } from '@/store/keeperContext';
import { PurseCard } from '../components/PurseCard';

const startNewPurse = (): void => router.navigate('/new-purse');

function Purses(): ReactNode {
  const { t } = useTranslation();
  const listings = usePurses((state) => state.listings);
  const loadListings = usePurses((state) => state.loadListings);

  if (!listings) return <Loading />;
  if (!listings.ok) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('purses.cannotList')}
        message={problemText(t, listings.problem)}
        action={{ label: t('common.tryAgain'), onPress: () => void loadListings() }}
      />
    );
  }
  if (listings.value.length === 0) {
    return (
      <EmptyState
        icon="boat-outline"
        title={t('purses.empty.title')}
        message={t('purses.empty.message')}
        action={{ label: t('purses.new'), icon: 'add', onPress: startNewPurse }}
      />
    );
  }
  return (
    <Column gap="md">
      {listings.value.map((listing) => (
        <PurseCard key={listing.id} listing={listing} />
      ))}
    </Column>
  );
}

export function PurseListScreen(): ReactNode {
  const { t } = useTranslation();
  const hasPurses = usePurses(({ listings }) => !!listings?.ok && listings.value.length > 0);
  return (
    <Screen
      title={t('purses.title')}
      actions={<PreferencesButton />}
      floating={hasPurses && <FloatingAdd label={t('purses.new')} onPress={startNewPurse} />}
    >
      <HeldNotice />
      <Purses />
      <ListCard>
        <ListRow
          title={t('purses.sample.title')}
          detail={t('purses.sample.detail')}
          leading={<IconTile name="compass-outline" />}
          chevron
          onPress={() => router.navigate(keeperPaths(SAMPLE_ID).home)}
        />
        <RestoreRow />
      </ListCard>
    </Screen>
  );
}
