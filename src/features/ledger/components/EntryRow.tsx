import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Row, Text } from '@/components/ui';
import { findReceipt } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { describeEntry, type EntryWords } from '../describeEntry';
import { EntryEmblem } from './EntryEmblem';

export interface EntryRowProps {
  entry: Entry;
  onPress?: () => void;
  selected?: boolean;
  /** For a row that stands under no day's heading. */
  dated?: boolean;
  /** In place of the entry's own amount, such as its effect on the cash. */
  figure?: Partial<Pick<EntryWords, 'amount' | 'flow'>>;
  /** A running balance. */
  balance?: { label: string; amount: string };
}

export function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, onPress, selected, dated, figure, balance } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot } = useOpenPurse();
  const words = { ...describeEntry(t, formats, snapshot, entry), ...figure };
  const detail = dated ? `${formats.day(entry.date)} · ${words.detail}` : words.detail;
  const struck = words.struck !== null;
  const receipt = findReceipt(snapshot, entry.id) && t('entries.hasReceipt');
  const spoken = [words.title, words.struck, words.amount, words.flow, detail, receipt];
  if (balance && !struck) spoken.push(balance.label, balance.amount);

  return (
    <ListRow
      {...{ onPress, selected, struck }}
      testID="entry-row"
      aria-label={onPress && spoken.filter(Boolean).join(', ')}
      title={words.title}
      leading={<EntryEmblem entry={entry} />}
      detail={
        <>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
          {balance && !struck && (
            <Row gap="xs" wrap>
              <Text variant="small" tone="muted">
                {balance.label}
              </Text>
              <Text variant="label" tabular>
                {balance.amount}
              </Text>
            </Row>
          )}
          {struck && (
            <Text variant="label" tone="danger">
              {words.struck}
            </Text>
          )}
        </>
      }
      trailing={
        <>
          <Text variant="strong" tone={struck ? 'muted' : 'plain'} struck={struck} tabular>
            {words.amount}
          </Text>
          <Row gap="xs">
            {receipt && <Icon name="attach-outline" size={16} />}
            <Text variant="small" tone="muted" struck={struck} tabular>
              {words.flow}
            </Text>
          </Row>
        </>
      }
    />
  );
}
