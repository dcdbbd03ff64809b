import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PersonAvatar, useMoney } from '@/components/purse';
import { ListCard, ListRow, Section } from '@/components/ui';
import type { Due } from '@/core/logic/rounds';
import { useFigures } from '@/store/openPurse';

export function RoundDues({ roundId }: { roundId: string }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const dues = useFigures().rounds.find(({ round }) => round.id === roundId)?.dues;
  if (!dues) return null;

  function standing({ due, paid, owed }: Due): string {
    if (due <= 0) return t('ledger.dues.lowered');
    if (owed > 0) return t('ledger.dues.owes', { amount: money(owed) });
    return t(paid < due ? 'ledger.dues.settled' : 'ledger.dues.paid');
  }

  return (
    <Section title={t('ledger.dues.title')} testID="dues">
      <ListCard>
        {dues.map((due) => (
          <ListRow
            key={due.person.id}
            title={due.person.name}
            detail={standing(due)}
            leading={<PersonAvatar person={due.person} small />}
            trailing={<Money amount={due.due} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
