import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PersonAvatar, useMoney } from '@/components/purse';
import { ListCard, ListRow, Section } from '@/components/ui';
import { stateOfDue } from '@/core/logic/rounds';
import { useFigures } from '@/store/openPurse';

export function RoundDues({ roundId }: { roundId: string }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const dues = useFigures().rounds.find(({ round }) => round.id === roundId)?.dues;
  if (!dues) return null;

  return (
    <Section title={t('ledger.dues.title')} testID="dues">
      <ListCard>
        {dues.map((due) => (
          <ListRow
            key={due.person.id}
            title={due.person.name}
            detail={t(`ledger.dues.${stateOfDue(due)}`, { amount: money(due.owed) })}
            leading={<PersonAvatar person={due.person} small />}
            trailing={<Money amount={due.due} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
