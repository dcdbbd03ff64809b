import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money } from '@/components/purse';
import { Banner, Card, Column, FigureRow, Row, Rule, Text } from '@/components/ui';
import { strikesOf } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { describeEntry } from '../describeEntry';
import { entryFacts } from '../entryFacts';
import { EntryEmblem } from './EntryEmblem';

// A longer amount would not fit a small phone in the largest size.
const LONG_AMOUNT = 13;

export function EntryCard({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot } = useOpenPurse();
  const words = describeEntry(t, formats, snapshot, entry);
  const strike = strikesOf(snapshot).get(entry.id);
  const crossed = { struck: !!strike, tone: strike ? 'muted' : 'plain' } as const;

  return (
    <Card testID="entry-card">
      <Row gap="md">
        <EntryEmblem entry={entry} />
        <Column grow>
          <Text variant="heading" role="heading" aria-level={2} {...crossed}>
            {words.title}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Text variant={words.amount.length > LONG_AMOUNT ? 'title' : 'figure'} {...crossed}>
          {words.amount}
        </Text>
        <Text {...crossed} tone="muted">
          {words.flow}
        </Text>
      </Row>
      {strike && words.struck && (
        <Banner
          tone="warning"
          icon="close-circle-outline"
          title={words.struck}
          message={t('ledger.detail.struckAt', { time: formats.instant(strike.at) })}
        />
      )}
      <Rule />
      {entryFacts(t, formats, snapshot, entry).map(([label, value]) => (
        <FigureRow key={label} label={label}>
          {typeof value === 'number' ? <Money amount={value} /> : value}
        </FigureRow>
      ))}
      {entry.kind === 'cashCount' && (
        <FigureRow label={t('ledger.facts.difference')}>{words.detail}</FigureRow>
      )}
    </Card>
  );
}
