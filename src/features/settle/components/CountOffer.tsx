import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { useMoney } from '@/components/purse';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { recordEntries } from '@/core/actions/entries';
import { openDifferenceOf, type OpenDifference } from '@/core/logic/cashCounts';
import { standingExpenses } from '@/core/logic/expenses';
import { EntryList } from '@/features/ledger/components/EntryList';
import { useFormats } from '@/i18n/LocaleProvider';
import { useNewId } from '@/store/deviceContext';
import { useFigures, useOpenPurse } from '@/store/openPurse';

interface SheetProps {
  onClose(): void;
}

function ShortfallSheet({ count, difference, onClose }: OpenDifference & SheetProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { day } = useFormats();
  const { perform } = useOpenPurse();
  const { save, busy, problem } = useSaving();
  const record = recordEntries([
    {
      id: useNewId(),
      kind: 'expense',
      date: count.date,
      category: 'contingency',
      description: t('settle.count.short.description'),
      amount: -difference,
      payer: 'purseCash',
    },
  ]);

  async function confirm(): Promise<void> {
    if (perform && (await save(() => perform(record)))) onClose();
  }

  const footer = (
    <Button
      label={t('settle.count.short.confirm')}
      busy={busy}
      disabled={!perform}
      onPress={() => void confirm()}
    />
  );
  const title = t('settle.count.short.question', { amount: money(-difference) });
  return (
    <Sheet {...{ title, footer, onClose }}>
      <Text>{t('settle.count.short.consequence', { day: day(count.date) })}</Text>
      {!perform && <Banner message={t('common.sample.cannotSave')} />}
      <ProblemBanner problem={problem} />
    </Sheet>
  );
}

function MoneyBackSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  function choose(expenseId: string): void {
    onClose();
    router.navigate(paths.moneyBack(expenseId));
  }
  return (
    <Sheet title={t('settle.count.over.whichExpense')} onClose={onClose}>
      <EntryList entries={standingExpenses(snapshot)} onOpen={choose} />
    </Sheet>
  );
}

/** After a count that was off, the ways to put the books right. None happens by itself. */
export function CountOffer(): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { day } = useFormats();
  const { snapshot, paths } = useOpenPurse();
  const { spent } = useFigures();
  const [asking, setAsking] = useState(false);
  const open = openDifferenceOf(snapshot);
  if (!open) return null;

  const side = open.difference < 0 ? 'short' : 'over';
  const ask = (): void => setAsking(true);
  const remedies = {
    short: [{ label: t('settle.count.short.action'), onPress: ask }],
    over: [
      { label: t('settle.count.over.payment'), onPress: () => router.navigate(paths.payments()) },
      ...(spent > 0 ? [{ label: t('settle.count.over.moneyBack'), onPress: ask }] : []),
    ],
  }[side];
  const Question = side === 'short' ? ShortfallSheet : MoneyBackSheet;

  return (
    <>
      <Banner
        tone="warning"
        title={t(`settle.count.${side}.title`, {
          amount: money(Math.abs(open.difference)),
          day: day(open.count.date),
        })}
        message={t(`settle.count.${side}.message`)}
        actions={[
          ...remedies,
          {
            label: t('settle.count.again'),
            kind: 'quiet',
            onPress: () => router.navigate(paths.countCash()),
          },
        ]}
      />
      {asking && <Question {...open} onClose={() => setAsking(false)} />}
    </>
  );
}
