import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '@/components/purse';
import { Button, Column, EmptyState } from '@/components/ui';
import { RoundOffer } from '@/features/budget/components/RoundOffer';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { RoundCard } from './RoundCard';

const PAGE = 10;

/** The latest round first, and open. */
export function RoundList(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const { rounds } = useFigures();
  const [shown, setShown] = useState(PAGE);

  return (
    <Column gap="md">
      <RoundOffer>
        {rounds.length === 0 && (
          <EmptyState
            icon={KIND_ICONS.round}
            title={t('rounds.empty.title')}
            message={t('rounds.empty.message')}
            action={{
              kind: 'secondary',
              label: t('rounds.empty.action'),
              onPress: () => router.navigate(paths.budget()),
            }}
          />
        )}
      </RoundOffer>
      {rounds
        .slice(-shown)
        .reverse()
        .map((figures, place) => (
          <RoundCard key={figures.round.id} figures={figures} latest={place === 0} />
        ))}
      {rounds.length > shown && (
        <Button
          kind="quiet"
          label={t('rounds.showEarlier')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Column>
  );
}
