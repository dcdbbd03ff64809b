import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Perform } from '@/components/form';
import { useQuestion } from '@/components/ui';
import { together, type Action } from '@/core/actions/action';
import { saveExpense, withPhoto, type NewExpense } from '@/core/actions/expenses';
import { closeInbound } from '@/core/actions/inbound';
import { hasSamePayer } from '@/core/actions/mistakes';
import { findLikelyDuplicate } from '@/core/logic/expenses';
import type { Result } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';
import { useKeepReimbursementQuestion } from '@/features/ledger/hooks/useKeepReimbursementQuestion';
import { storedPhoto } from '@/features/receipts/attachPhoto';
import { useOpenPurse } from '@/store/openPurse';
import { ExpenseCard } from '../components/ExpenseCard';
import { toExpense, type ExpenseOrigin, type ExpenseValues } from '../expenseForm';
import type { DraftKeeping } from './useDraftKeeping';

interface SaveExpense {
  /** Null when the user backs out of a question. */
  save(values: ExpenseValues, perform: Perform): Promise<Result | null>;
  dialog: ReactNode;
}

export function useSaveExpense(origin: ExpenseOrigin, draft: DraftKeeping): SaveExpense {
  const { t } = useTranslation();
  const { snapshot, loadPhoto } = useOpenPurse();
  const duplicate = useQuestion();
  const reimbursed = useKeepReimbursementQuestion();
  const { original, received } = origin;

  async function confirm(expense: NewExpense, reason: string): Promise<Action | null> {
    if (original) {
      const keepReimbursements =
        hasSamePayer(original, expense) || (await reimbursed.ask(original));
      if (keepReimbursements === null) return null;
      return saveExpense(expense, { original, reason, keepReimbursements });
    }
    const twin = findLikelyDuplicate(snapshot, expense);
    const wanted =
      !twin ||
      (await duplicate.ask({
        title: t('expense.duplicate.title'),
        message: t('expense.duplicate.message'),
        body: <ExpenseCard expense={twin} />,
        answers: [{ label: t('expense.duplicate.save'), value: true }],
      }));
    return wanted ? saveExpense(expense) : null;
  }

  const save: SaveExpense['save'] = async (values, perform) => {
    const expenseId = draft.id;
    const record = await confirm(toExpense(expenseId, values, origin), values.reason);
    if (!record) return null;

    const photo = draft.photo ?? (await storedPhoto(loadPhoto, received?.photoId));
    const steps = [record, withPhoto(expenseId, photo)];
    if (received) steps.push(closeInbound(received.id, 'added', expenseId));
    const saved = await perform(together(...steps), photo ? [photo] : []);
    // A draft that outlives its save is known by its id, so nothing waits for its removal.
    if (saved.ok) void draft.end();
    return saved;
  };

  return {
    save: (values, perform) => save(values, perform).catch(storageFailure),
    dialog: duplicate.dialog ?? reimbursed.dialog,
  };
}
