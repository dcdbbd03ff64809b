import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import { useQuestion } from '@/components/ui';
import type { Entry } from '@/core/models/entry';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { personOf } from '../describeEntry';

export interface KeepReimbursementQuestion {
  /**
   * Whether the entry's reimbursements outlive its strike, or null when the user backs out.
   * Asks only about an expense that was reimbursed.
   */
  ask(entry: Entry): Promise<boolean | null>;
  dialog: ReactNode;
}

export function useKeepReimbursementQuestion(): KeepReimbursementQuestion {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const { followUps } = useFigures();
  const { money } = useMoney();
  const question = useQuestion();

  async function ask(entry: Entry): Promise<boolean | null> {
    const reimbursed = followUps.get(entry.id)?.reimbursed;
    if (!reimbursed) return true;
    const name = personOf(snapshot, entry)?.name ?? '';
    return question.ask({
      title: t('ledger.reimbursed.title', { name }),
      message: t('ledger.reimbursed.message', { name, amount: money(reimbursed) }),
      answers: [
        { label: t('ledger.reimbursed.keep'), kind: 'secondary', value: true },
        { label: t('ledger.reimbursed.strike'), kind: 'secondary', value: false },
      ],
    });
  }

  return { ask, dialog: question.dialog };
}
