import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar, useMoney } from '@/components/purse';
import { ListCard, ListRow, Row, Text } from '@/components/ui';
import { standingOf } from '@/core/logic/settling';
import type { NetChange } from '@/core/models/note';

function NetLine({ when, net }: { when: 'before' | 'after' | 'same'; net: number }): ReactNode {
  const { t } = useTranslation();
  const amount = useMoney().money(Math.abs(net));
  const isNew = when === 'after';
  return (
    <Row gap="xs" wrap spread>
      <Text variant="small" tone="muted">
        {t(`people.nets.${when}`)}
      </Text>
      <Text variant={isNew ? 'label' : 'small'} tone={isNew ? 'plain' : 'muted'} tabular>
        {t(`people.nets.${standingOf(net)}`, { amount })}
      </Text>
    </Row>
  );
}

/** Each person's net before and after a change to shares or dates. */
export function NetChanges({ nets }: { nets: readonly NetChange[] }): ReactNode {
  return (
    <ListCard testID="net-changes">
      {nets.map(({ personId, name, before, after }) => (
        <ListRow
          key={personId}
          testID={`net-change-${name}`}
          title={name}
          leading={<PersonAvatar person={{ id: personId, name }} small />}
          detail={
            before === after ? (
              <NetLine when="same" net={after} />
            ) : (
              <>
                <NetLine when="before" net={before} />
                <NetLine when="after" net={after} />
              </>
            )
          }
        />
      ))}
    </ListCard>
  );
}
