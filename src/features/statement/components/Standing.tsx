import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PersonAvatar } from '@/components/purse';
import { Card, Column, FigureRow, Row, Rule, Text } from '@/components/ui';
import type { Statement } from '@/core/logic/personStatement';
import type { StatementWords } from '../wordStatement';

interface Props {
  statement: Statement;
  words: StatementWords;
}

/** The two figures that a person asks about, told apart. */
export function Standing({ statement, words }: Props): ReactNode {
  const { t } = useTranslation();
  const { person, remaining, owedOnRounds, paidAhead } = statement;
  return (
    <Card>
      <Row gap="md">
        <PersonAvatar person={person} />
        <Column gap="none" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {person.name}
          </Text>
          <Text variant="small" tone="muted">
            {words.berth}
          </Text>
        </Column>
      </Row>
      <Rule />
      <Column gap="none" align="start" testID="settled-now">
        <Text variant="label" tone="muted">
          {t('statement.settledNow')}
        </Text>
        <Text variant="strong">{words.outcome}</Text>
        <Money
          amount={Math.abs(remaining)}
          variant="figure"
          tone={remaining > 0 ? 'accent' : 'plain'}
        />
      </Column>
      <Rule />
      <FigureRow label={t('statement.roundDue')} strong testID="round-due">
        <Money amount={owedOnRounds} />
      </FigureRow>
      {paidAhead > 0 && (
        <FigureRow label={t('statement.paidAhead')}>
          <Money amount={paidAhead} variant="body" />
        </FigureRow>
      )}
      <Text variant="small" tone="muted">
        {t('statement.difference')}
      </Text>
    </Card>
  );
}
