import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { NoCrew } from '@/features/people/components/NoCrew';
import { DelayedPurseContext, useOpenPurse } from '@/store/openPurse';
import { DeadEnd } from '@/features/ledger/components/DeadEnd';
import { ExpenseForm } from '../components/ExpenseForm';
import { slotOf } from '../expenseDrafts';
import type { ExpenseOrigin } from '../expenseForm';
import { findOrigin, type OriginIds } from '../findOrigin';
import { useRestoredDraft } from '../hooks/useRestoredDraft';

function FormWithDraft({ title, origin }: { title: string; origin: ExpenseOrigin }): ReactNode {
  const restored = useRestoredDraft(slotOf(origin));
  // Reading the draft takes a frame or two, in which a spinner would only flicker.
  if (restored === undefined) return <PurseScreen title={title}>{null}</PurseScreen>;
  return <ExpenseForm {...{ title, origin, restored }} />;
}

function ExpenseFrom(ids: OriginIds): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  // Found once, because saving strikes the original while the form is still on screen.
  const [origin] = useState(() => findOrigin(snapshot, ids));
  const title = t(ids.corrects ? 'common.correction.title' : 'expense.title');

  if (!origin.ok) return <DeadEnd title={title} cause={origin.problem.code} />;
  if (snapshot.people.length > 0) return <FormWithDraft title={title} origin={origin.value} />;
  return (
    <PurseScreen title={title}>
      <NoCrew />
    </PurseScreen>
  );
}

export function ExpenseScreen(): ReactNode {
  const { corrects, inboundId } = useLocalSearchParams<OriginIds>();
  // A save closes the form, which need not be drawn again with the new purse first.
  const purse = useDeferredValue(useOpenPurse());
  const form = useMemo(
    () => <ExpenseFrom key={corrects ?? inboundId} {...{ corrects, inboundId }} />,
    [corrects, inboundId],
  );
  return <DelayedPurseContext value={purse}>{form}</DelayedPurseContext>;
}
