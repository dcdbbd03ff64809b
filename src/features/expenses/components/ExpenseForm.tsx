import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormAmount,
  FormDate,
  FormReason,
  FormSwitch,
  FormText,
  PurseForm,
} from '@/components/form';
import { ShortPocket, WhoIsAboard } from '@/components/purse';
import { Banner } from '@/components/ui';
import { cashToHandOver } from '@/core/actions/expenses';
import { findReceipt } from '@/core/logic/ledger';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { slotOf, type ExpenseDraft } from '../expenseDrafts';
import { toExpense, type ExpenseOrigin, type TypedExpense } from '../expenseForm';
import { useDraftKeeping } from '../hooks/useDraftKeeping';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { useSaveExpense } from '../hooks/useSaveExpense';
import { useTypedAmount } from '../hooks/useTypedAmount';
import { CarryOver } from './CarryOver';
import { CategoryField } from './CategoryField';
import { PayerField } from './PayerField';
import { ReceiptField } from './ReceiptField';

interface Props {
  title: string;
  origin: ExpenseOrigin;
  restored: ExpenseDraft | null;
}

export function ExpenseForm({ title, origin, restored }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { snapshot } = useOpenPurse();
  const { currency } = snapshot.purse;
  const { original, received } = origin;

  const form = useExpenseForm(origin);
  const { control } = form;
  const typed = useWatch({ control }) as TypedExpense;
  const draft = useDraftKeeping(form, slotOf(origin), restored);
  const { save, dialog } = useSaveExpense(origin, draft);
  const expense = toExpense(draft.id, { ...typed, amount: useTypedAmount(typed.amount) }, origin);

  return (
    <PurseForm
      {...{ title, form }}
      onSave={save}
      onDiscard={() => void draft.end()}
      summary={
        <ShortPocket
          id={draft.id}
          pocket={expense.payer === 'purseElectronic' ? 'electronic' : 'cash'}
          taken={
            expense.payer === 'person'
              ? cashToHandOver(snapshot, expense, original)
              : expense.amount
          }
          original={original}
        />
      }
    >
      {restored && <Banner icon="time-outline" message={t('expense.restored')} />}
      {received && received.currency !== currency && (
        <Banner
          tone="warning"
          message={t('expense.otherCurrency', {
            amount: money(received.amount, received.currency),
            currency,
          })}
        />
      )}
      <FormAmount control={control} name="amount" label={t('common.amount')} large autoFocus />
      {original && (
        <>
          <FormReason control={control} name="reason" />
          <CarryOver original={original} replacement={expense} hasNewPhoto={!!draft.photo} />
        </>
      )}
      <CategoryField control={control} />
      <FormText
        control={control}
        name="description"
        label={t('expense.description')}
        placeholder={t('expense.optional')}
      />
      <PayerField control={control} />
      <ReceiptField
        draft={draft}
        storedPhotoId={original ? findReceipt(snapshot, original.id)?.id : received?.photoId}
      />
      <FormDate control={control} name="date" label={t('common.date')} />
      {!typed.spread && <WhoIsAboard date={typed.date} advice={t('expense.spread.advice')} />}
      <FormSwitch
        control={control}
        name="spread"
        label={t('expense.spread.label')}
        hint={t('expense.spread.hint')}
      />
      {dialog}
    </PurseForm>
  );
}
