import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '@/components/form';
import { voyageQuantities, workOutBudget, type BudgetFigures } from '@/core/logic/budget';
import type { Budget } from '@/core/models/budget';
import type { RatedCategory } from '@/core/models/category';
import {
  readWorksheet,
  writeWorksheet,
  type Worksheet,
  type WorksheetField,
  type WorksheetProblem,
} from '@/core/text/worksheet';
import { useFormats } from '@/i18n/LocaleProvider';
import { problemText } from '@/i18n/translator';
import { useLocaleChange } from '@/i18n/useLocaleChange';
import { useOpenPurse } from '@/store/openPurse';

export interface LiveWorksheet {
  form: UseFormReturn<Worksheet, unknown, Budget>;
  typed: Worksheet;
  figures: BudgetFigures;
  fromVoyage: Record<RatedCategory, number | null>;
  /** Why a field is left out of the total, ahead of any attempt to save. */
  warningAt(field: WorksheetField): string | undefined;
  showAsSaved(budget: Budget | null): void;
}

export function useWorksheet(): LiveWorksheet {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { snapshot } = useOpenPurse();
  const write = (budget: Budget | null): Worksheet =>
    writeWorksheet(budget, snapshot.purse.currency, locale);

  const explain = ({ code, values }: WorksheetProblem): string =>
    code === 'needsQuantity' || code === 'needsReading' || code === 'meterRunsBackwards'
      ? t(`budget.problems.${code}`)
      : problemText(t, { code, values });

  const schema = z.custom<Worksheet>().transform((sheet, context) => {
    const reading = readWorksheet(sheet, snapshot, locale);
    reading.problems.forEach((problem, field) =>
      context.addIssue({ code: 'custom', path: [field], message: explain(problem) }),
    );
    return reading.budget;
  });
  const saved = write(snapshot.budget);
  const form = useSchemaForm(schema, saved);
  const showAsSaved = (budget: Budget | null): void => form.reset(write(budget));

  // The tab stays mounted, and a restored backup can replace the budget beneath it.
  const stored = JSON.stringify([snapshot.budget, snapshot.purse.currency]);
  const followSaved = useEffectEvent(() => {
    if (JSON.stringify(saved) !== JSON.stringify(form.formState.defaultValues)) form.reset(saved);
  });
  useEffect(() => followSaved(), [stored]);

  useLocaleChange(() => {
    const before: Record<string, unknown> = form.formState.defaultValues ?? {};
    const edits = Object.entries(form.getValues()).filter(([name, text]) => text !== before[name]);
    form.reset(saved);
    form.reset({ ...saved, ...Object.fromEntries(edits) }, { keepDefaultValues: true });
  });

  const typed = { ...saved, ...useWatch({ control: form.control }) };
  const { budget, problems } = readWorksheet(typed, snapshot, locale);
  return {
    ...{ form, typed, showAsSaved },
    figures: workOutBudget(snapshot, budget),
    fromVoyage: voyageQuantities(snapshot, budget),
    warningAt(field) {
      const problem = problems.get(field);
      return problem && explain(problem);
    },
  };
}
