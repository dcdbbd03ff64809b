import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FigureRow, Rule, Text } from '@/components/ui';
import { figuresOf } from '@/core/logic/figures';
import { strikesOf } from '@/core/logic/ledger';
import { photoIds, type Snapshot } from '@/core/models/snapshot';
import { useFormats } from '@/i18n/LocaleProvider';

interface Props {
  snapshot: Snapshot;
  exportedAt?: string;
  photoCount?: number;
}

/** Enough of a purse to tell one copy of it from another. */
export function PurseFacts({ snapshot, exportedAt, photoCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { dayRange, decimal, instant, money } = useFormats();
  const { purse, people, entries } = snapshot;
  const struck = strikesOf(snapshot).size;
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading">{purse.name}</Text>
        <Text variant="small" tone="muted">
          {dayRange(purse.startDate, purse.endDate, 'full')}
        </Text>
      </Column>
      <Rule />
      {exportedAt && <FigureRow label={t('backup.restore.made')}>{instant(exportedAt)}</FigureRow>}
      <FigureRow label={t('backup.restore.people')}>{decimal(people.length)}</FigureRow>
      <FigureRow label={t('backup.restore.entries')}>{decimal(entries.length)}</FigureRow>
      {struck > 0 && <FigureRow label={t('backup.restore.struck')}>{decimal(struck)}</FigureRow>}
      <FigureRow label={t('backup.restore.photos')}>
        {decimal(photoCount ?? photoIds(snapshot).size)}
      </FigureRow>
      <FigureRow label={t('backup.restore.balance')}>
        <Text variant="strong" tabular>
          {money(figuresOf(snapshot).balance, purse.currency)}
        </Text>
      </FigureRow>
    </Card>
  );
}
