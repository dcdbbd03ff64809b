import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PersonAvatar, useMoney } from '@/components/purse';
import { Badge, IconTile, ListRow, Text } from '@/components/ui';
import { sumBy } from '@/core/logic/arithmetic';
import { hasOpenLine, standingOf, type Party } from '@/core/logic/settling';

/** "Paid 103.00, now owes 10.00", or null before any settlement. */
export function useSettledSoFar({ members, remaining }: Party): string | null {
  const { t } = useTranslation();
  const { money } = useMoney();
  const paid = sumBy(members, (line) => line.settledToPurse - line.settledToPerson);
  if (paid === 0) return null;
  return t(`settle.line.${paid > 0 ? 'paid' : 'received'}.${standingOf(remaining)}`, {
    settled: money(Math.abs(paid)),
    amount: money(Math.abs(remaining)),
  });
}

interface Props {
  party: Party;
  onPress?: () => void;
  /** For a member under their household's subtotal. */
  minor?: boolean;
}

export function PartyRow({ party, onPress, minor }: Props): ReactNode {
  const { t } = useTranslation();
  const soFar = useSettledSoFar(party);
  const settled = soFar !== null && !hasOpenLine(party);
  const person = party.members.length === 1 ? party.members[0]?.person : undefined;
  const standing = standingOf(party.remaining);
  const direction = t(person ? `terms.direction.${standing}` : `settle.household.${standing}`);

  return (
    <ListRow
      leading={person ? <PersonAvatar person={person} /> : <IconTile name="home-outline" />}
      title={party.name}
      detail={
        <Text variant="small" tone="muted" testID="direction">
          {settled ? soFar : direction}
        </Text>
      }
      trailing={
        settled ? (
          <Badge icon="checkmark" label={t('settle.line.settled')} />
        ) : (
          <Money
            testID="remaining"
            amount={Math.abs(party.remaining)}
            variant={minor ? 'body' : 'heading'}
            tone={standing === 'toPerson' ? 'accent' : 'plain'}
          />
        )
      }
      onPress={onPress}
      chevron={!!onPress}
    />
  );
}
