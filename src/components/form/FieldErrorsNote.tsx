import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import type { Bound } from './FormFields';

/** Beside Save, since the field at fault may be out of sight. */
export function FieldErrorsNote<Typed extends FieldValues, Values>({
  control,
}: Pick<Bound<Typed, Values>, 'control'>): ReactNode {
  const { t } = useTranslation();
  if (Object.keys(useFormState({ control }).errors).length === 0) return null;
  return (
    <Text variant="small" tone="danger" align="center">
      {t('common.checkFields')}
    </Text>
  );
}
