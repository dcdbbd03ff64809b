import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFieldRules, useSchemaForm } from '@/components/form';
import { checkVoyage } from '@/core/logic/checks';
import { currencySchema } from '@/core/models/primitives';
import type { PurseDetails } from '@/core/models/purse';
import { problemText } from '@/i18n/translator';

export type PurseDetailsForm = UseFormReturn<PurseDetails, unknown, PurseDetails>;

export function usePurseDetailsForm(initial: PurseDetails): PurseDetailsForm {
  const { t } = useTranslation();
  const { name, day } = useFieldRules();
  const schema = z
    .object({ name, currency: currencySchema, startDate: day, endDate: day })
    .superRefine((voyage, context) => {
      const checked = checkVoyage(voyage);
      if (checked.ok) return;
      const message = problemText(t, checked.problem);
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    });
  return useSchemaForm(schema, initial);
}
