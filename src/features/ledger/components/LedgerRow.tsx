import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '@/components/purse';
import { Rule } from '@/components/ui';
import { amountOf, effectOn } from '@/core/logic/effects';
import { isEntry, runningCashOf, type LedgerLine } from '@/core/logic/journal';
import { useOpenPurse } from '@/store/openPurse';
import { corner, themedStyles } from '@/theme';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { NoteRow } from './NoteRow';

function CashRow(props: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { entry } = props;
  const balance = runningCashOf(useOpenPurse().snapshot).get(entry.id) ?? 0;
  // Of a settlement paid both ways, only the cash part belongs in this view.
  const amount = Math.abs(effectOn('cash', entry)) || amountOf(entry);
  return (
    <EntryRow
      {...props}
      figure={{ amount: money(amount) }}
      balance={{ label: t('ledger.cashAfter'), amount: money(balance) }}
    />
  );
}

interface Props {
  line: LedgerLine;
  first: boolean;
  last: boolean;
  selected: boolean;
  cashView: boolean;
  onOpen(id: string): void;
}

/** One slice of its day's card, since a virtualised list mounts rows one by one. */
export const LedgerRow = memo(function LedgerRow(props: Props): ReactNode {
  const { line, first, last, selected, cashView, onOpen } = props;
  const styles = useStyles();
  const common = { selected, onPress: () => onOpen(line.id) };
  const Row = cashView ? CashRow : EntryRow;
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Rule />}
      {isEntry(line) ? <Row entry={line} {...common} /> : <NoteRow note={line} {...common} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  slice: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
}));
