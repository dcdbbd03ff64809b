import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseForm } from '@/components/form';
import { editPurse, isCurrencyLocked } from '@/core/actions/purse';
import { useNetsQuestion } from '@/features/people/hooks/useNetsQuestion';
import { useOpenPurse } from '@/store/openPurse';
import { DeletePurseButton } from '../components/DeletePurseButton';
import { PurseFields } from '../components/PurseFields';
import { usePurseDetailsForm } from '../hooks/usePurseDetailsForm';

export function PurseSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, viewer } = useOpenPurse();
  const { id, name, currency, startDate, endDate } = snapshot.purse;
  const form = usePurseDetailsForm({ name, currency, startDate, endDate });
  const { confirmAndPerform, dialog } = useNetsQuestion();

  return (
    <PurseForm
      title={t('shell.menu.settings')}
      form={form}
      onSave={(details, perform) =>
        confirmAndPerform(editPurse(details, t('common.correction.reasons.date')), perform)
      }
    >
      <PurseFields control={form.control} currencyLocked={isCurrencyLocked(snapshot)} />
      <DeletePurseButton purseId={id} disabled={viewer !== 'keeper'} />
      {dialog}
    </PurseForm>
  );
}
