import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PersonAvatar } from '@/components/purse';
import { ListCard, ListRow, Section, Text } from '@/components/ui';
import { sumBy } from '@/core/logic/arithmetic';
import { bearersOf, netCostOf } from '@/core/logic/entryLinks';
import { daysAboard, stretchOn } from '@/core/logic/roster';
import { clampDay } from '@/core/logic/days';
import type { Expense } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';

export function WhoBearsIt({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot } = useOpenPurse();
  const bearers = bearersOf(snapshot, expense);
  const addsUp = sumBy(bearers, ({ part }) => part) === netCostOf(snapshot, expense);
  const stretch = stretchOn(snapshot, expense.date);
  const day = formats.day(
    stretch ? clampDay(expense.date, stretch.from, stretch.to) : expense.date,
  );

  function weightWords(person: Person): string | undefined {
    const share = formats.decimal(person.share);
    if (expense.spread) {
      return t('ledger.bearers.shareDays', { share, count: daysAboard(person, snapshot.purse) });
    }
    return person.share === 1 ? undefined : t('ledger.bearers.share', { share });
  }

  return (
    <Section title={t('ledger.bearers.title')} testID="bearers">
      <Text variant="small" tone="muted">
        {expense.spread ? t('ledger.bearers.spread') : t('ledger.bearers.aboard', { day })}
      </Text>
      <ListCard>
        {bearers.map(({ person, part }) => (
          <ListRow
            key={person.id}
            title={person.name}
            detail={weightWords(person)}
            leading={<PersonAvatar person={person} small />}
            trailing={<Money amount={part} />}
          />
        ))}
      </ListCard>
      {!addsUp && (
        <Text variant="small" tone="muted">
          {t('ledger.bearers.rounded')}
        </Text>
      )}
    </Section>
  );
}
