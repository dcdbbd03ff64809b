import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui';
import type { Expense } from '@/core/models/entry';
import { EntryRow } from '@/features/ledger/components/EntryRow';

/** The ledger line that a screen or a question is about. */
export function ExpenseCard({ expense }: { expense: Expense }): ReactNode {
  return (
    <ListCard>
      <EntryRow entry={expense} dated />
    </ListCard>
  );
}
