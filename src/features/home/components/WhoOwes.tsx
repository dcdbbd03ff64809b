import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS, Money, PersonAvatar, useMoney } from '@/components/purse';
import { Button, IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { arrearsOf, type Debtor } from '@/core/logic/arrears';
import { ChatButton } from '@/features/chat/components/ChatButton';
import { arrearsMessage } from '@/features/chat/messages';
import { useFormats } from '@/i18n/LocaleProvider';
import { useFigures, useOpenPurse } from '@/store/openPurse';

const SHOWN_AT_FIRST = 6;

export function WhoOwes({ onPick }: { onPick?: (personId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { money } = useMoney();
  const { snapshot, viewer } = useOpenPurse();
  const [expanded, setExpanded] = useState(false);
  const arrears = arrearsOf(useFigures());
  if (!arrears) return null;

  const { round, debtors } = arrears;
  // A button that hides one row takes as much room as the row.
  const folds = debtors.length > SHOWN_AT_FIRST + 1;
  const shown = folds && !expanded ? debtors.slice(0, SHOWN_AT_FIRST) : debtors;

  function ageOf({ owed, earlier }: Debtor): string | undefined {
    if (earlier === 0) return undefined;
    if (earlier === owed) return t('home.owing.allEarlier');
    return t('home.owing.partEarlier', { amount: money(earlier) });
  }

  return (
    <Section title={t('home.owing.title')} testID="who-owes">
      <ListCard>
        <ListRow
          leading={<IconTile name={KIND_ICONS.round} tone="muted" />}
          title={t(`terms.round.${round.reason}`)}
          detail={t('home.owing.round', {
            amount: money(round.perShare),
            day: formats.day(round.date),
          })}
        />
        {shown.map((debtor) => (
          <ListRow
            key={debtor.person.id}
            leading={<PersonAvatar person={debtor.person} />}
            title={debtor.person.name}
            detail={ageOf(debtor)}
            trailing={<Money amount={debtor.owed} />}
            onPress={onPick && (() => onPick(debtor.person.id))}
            chevron={!!onPick}
          />
        ))}
        {folds && (
          <Button
            kind="quiet"
            compact
            label={
              expanded
                ? t('home.owing.showFewer')
                : t('home.owing.showAll', { total: debtors.length })
            }
            aria-expanded={expanded}
            onPress={() => setExpanded(!expanded)}
          />
        )}
        {viewer !== 'crew' && (
          <ChatButton compose={() => arrearsMessage(t, formats, snapshot.purse, arrears)} />
        )}
      </ListCard>
    </Section>
  );
}
