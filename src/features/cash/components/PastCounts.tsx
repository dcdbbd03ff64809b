import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import { ListCard, ListRow, Section, Text } from '@/components/ui';
import { useFormats } from '@/i18n/LocaleProvider';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { CountResult } from './CountResult';

const COUNTS_SHOWN = 20;

export function PastCounts(): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { day } = useFormats();
  const { paths } = useOpenPurse();
  const { counts } = useFigures();
  if (counts.length === 0) return null;
  const latestFirst = counts.slice(-COUNTS_SHOWN).reverse();

  return (
    <Section title={t('cash.count.past')}>
      <ListCard>
        {latestFirst.map(({ id, date, counted, expected }) => (
          <ListRow
            key={id}
            testID="past-count"
            title={day(date, 'weekday')}
            detail={t('cash.count.pastDetail', {
              counted: money(counted),
              expected: money(expected),
            })}
            trailing={<CountResult difference={counted - expected} />}
            onPress={() => router.navigate(paths.entry(id))}
            chevron
          />
        ))}
      </ListCard>
      {counts.length > COUNTS_SHOWN && (
        <Text variant="small" tone="muted" align="center">
          {t('cash.count.older')}
        </Text>
      )}
    </Section>
  );
}
