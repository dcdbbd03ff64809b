import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold, KIND_ICONS, PurseTab } from '@/components/purse';
import { Button, ListCard, Section, SideBySide } from '@/components/ui';
import { RoundList } from '@/features/rounds/components/RoundList';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { useIsWide } from '@/theme';
import { NoCrew } from '../components/NoCrew';
import { PersonRow } from '../components/PersonRow';

export function CrewScreen(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const { people, rounds } = useFigures();
  const wide = useIsWide();
  const title = t('shell.tabs.crew');

  if (people.length === 0) {
    return (
      <PurseTab title={title} wide>
        <NoCrew />
      </PurseTab>
    );
  }

  const newRound = {
    label: t(rounds.length === 0 ? 'terms.round.opening' : 'terms.round.topUp'),
    icon: KIND_ICONS.round,
    onPress: () => router.navigate(paths.round()),
  };
  // On a phone the rounds lie below the people, so their button stays in view instead.
  return (
    <PurseTab title={title} wide footer={!wide && <Button {...newRound} />}>
      <SideBySide>
        <Section
          title={t('purses.people', { count: people.length })}
          action={{
            label: t('people.add'),
            icon: 'person-add-outline',
            onPress: () => router.navigate(paths.addPeople()),
          }}
        >
          <ListCard>
            {people.map((figures) => (
              <PersonRow key={figures.person.id} figures={figures} />
            ))}
          </ListCard>
        </Section>
        <Section title={t('rounds.section')} action={wide ? newRound : undefined}>
          <BelowTheFold>
            <RoundList />
          </BelowTheFold>
        </Section>
      </SideBySide>
    </PurseTab>
  );
}
