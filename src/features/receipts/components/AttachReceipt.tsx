import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { Column } from '@/components/ui';
import { findReceipt } from '@/core/logic/ledger';
import type { Expense } from '@/core/models/entry';
import type { Photo } from '@/core/models/receipt';
import { useOpenPurse } from '@/store/openPurse';
import { attachPhoto, noteAwaitingPhoto } from '../attachPhoto';
import { useDraftFiles } from '../hooks/useDraftFiles';
import { PhotoButtons } from './PhotoButtons';

/** Adds or replaces the photo of an expense that is already in the ledger. */
export function AttachReceipt({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, perform } = useOpenPurse();
  const drafts = useDraftFiles();
  const { save, problem } = useSaving();

  async function note(expenseId: string | null): Promise<void> {
    if (drafts) await noteAwaitingPhoto(drafts, expenseId);
  }

  async function attach(photo: Photo | null): Promise<void> {
    await note(null);
    if (!photo || !perform) return;
    await save(() => attachPhoto(perform, expense.id, photo), t('receipts.saved'));
  }

  return (
    <Column>
      <ProblemBanner problem={problem} />
      <PhotoButtons
        replacing={!!findReceipt(snapshot, expense.id)}
        onOpen={() => note(expense.id)}
        onClose={attach}
      />
    </Column>
  );
}
