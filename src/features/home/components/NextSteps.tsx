import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '@/components/purse';
import { IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { useFigures, useOpenPurse } from '@/store/openPurse';

/** Leads a new purse to its first payment, and is gone from then on. */
export function NextSteps(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const { people, rounds } = useFigures();
  if (people.some((line) => line.payments + line.settledToPurse > 0)) return null;

  const steps = [
    { key: 'crew', icon: 'people-outline', done: people.length > 0, path: paths.addPeople() },
    { key: 'budget', icon: 'calculator-outline', done: !!snapshot.budget, path: paths.budget() },
    {
      key: 'collect',
      icon: KIND_ICONS.payment,
      done: false,
      path: rounds.length > 0 ? paths.payments() : snapshot.budget ? paths.budget() : paths.round(),
    },
  ] as const;
  const next = rounds.length > 0 ? steps.at(-1) : steps.find(({ done }) => !done);

  return (
    <Section title={t('home.steps.title')} testID="next-steps">
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.key}
            leading={
              <IconTile
                name={step.done ? 'checkmark' : step.icon}
                tone={step === next ? 'onAccent' : step.done ? 'accent' : 'muted'}
              />
            }
            title={t(`home.steps.${step.key}.title`)}
            detail={t(step.done ? 'home.steps.done' : `home.steps.${step.key}.detail`)}
            onPress={() => router.navigate(step.path)}
            chevron
          />
        ))}
      </ListCard>
    </Section>
  );
}
