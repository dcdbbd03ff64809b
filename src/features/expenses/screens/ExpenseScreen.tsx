import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { EmptyState } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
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
  const { snapshot, paths } = useOpenPurse();
  // Found once, because saving strikes the original while the form is still on screen.
  const [origin] = useState(() => findOrigin(snapshot, ids));
  const title = t(ids.corrects ? 'common.correction.title' : 'expense.title');

  if (!origin.ok) return <DeadEnd title={title} cause={origin.problem.code} />;
  if (snapshot.people.length > 0) return <FormWithDraft title={title} origin={origin.value} />;
  return (
    <PurseScreen title={title}>
      <EmptyState
        icon="people-outline"
        title={t('expense.noCrew.title')}
        message={t('expense.noCrew.message')}
        action={{
          label: t('expense.noCrew.action'),
          onPress: () => router.navigate(paths.addPeople()),
        }}
      />
    </PurseScreen>
  );
}

export function ExpenseScreen(): ReactNode {
  const { corrects, inboundId } = useLocalSearchParams<OriginIds>();
  return <ExpenseFrom key={corrects ?? inboundId} {...{ corrects, inboundId }} />;
}
