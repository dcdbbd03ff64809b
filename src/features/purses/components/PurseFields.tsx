import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText } from '@/components/form';
import { SideBySide } from '@/components/ui';
import type { PurseDetailsForm } from '../hooks/usePurseDetailsForm';
import { CurrencyField } from './CurrencyField';

interface Props {
  control: PurseDetailsForm['control'];
  autoFocus?: boolean;
  currencyLocked?: boolean;
}

export function PurseFields({ control, autoFocus, currencyLocked }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'currency' }).field;
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <FormText
        {...{ control, autoFocus }}
        name="name"
        label={t('purses.name')}
        hint={t('purses.nameHint')}
      />
      <SideBySide>
        <FormDate control={control} name="startDate" label={t('purses.startDate')} />
        <FormDate control={control} name="endDate" label={t('purses.endDate')} min={startDate} />
      </SideBySide>
      <CurrencyField {...{ value, onChange }} locked={currencyLocked} />
    </>
  );
}
