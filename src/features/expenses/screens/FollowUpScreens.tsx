import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { followUpCap } from '@/core/logic/expenses';
import { findEntryOf, strikesOf, type FollowUp } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, type Result } from '@/core/result';
import { useOpenPurse } from '@/store/openPurse';
import { DeadEnd, type DeadEndCause } from '@/features/ledger/components/DeadEnd';
import { FollowUpForm } from '../components/FollowUpForm';
import { findStandingExpense } from '../findOrigin';

type Ids = { expenseId?: string; corrects?: string };

function findSubject(
  snapshot: Snapshot,
  kind: FollowUp['kind'],
  { expenseId, corrects }: Ids,
): Result<Expense, DeadEndCause> {
  if (corrects && strikesOf(snapshot).has(corrects)) return fail('struck');
  const id = corrects ? findEntryOf(snapshot, kind, corrects)?.expenseId : expenseId;
  const found = findStandingExpense(snapshot, id);
  if (!found.ok) return corrects && found.problem.code === 'struck' ? fail('orphaned') : found;
  if (kind === 'reimbursement' && found.value.payer !== 'person') return fail('paidByPurse');
  return followUpCap(snapshot, found.value, kind, corrects) > 0 ? found : fail(kind);
}

function FollowUpScreen({ kind }: Pick<FollowUp, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const ids = useLocalSearchParams<Ids>();
  // Found once, because saving may use up the cap while the form is still on screen.
  const [subject] = useState(() => findSubject(snapshot, kind, ids));
  const title = t(ids.corrects ? 'common.correction.title' : `expense.followUp.${kind}.title`);
  if (!subject.ok) return <DeadEnd title={title} cause={subject.problem.code} />;
  return <FollowUpForm {...{ title, kind }} expense={subject.value} />;
}

export const ReimburseScreen = (): ReactNode => <FollowUpScreen kind="reimbursement" />;

export const MoneyBackScreen = (): ReactNode => <FollowUpScreen kind="moneyBack" />;
