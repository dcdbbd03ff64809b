import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui';
import type { Result } from '@/core/result';
import { useEnterKey } from './browserHabits';
import { FieldErrorsNote } from './FieldErrorsNote';
import { ProblemBanner } from './ProblemBanner';
import { useDiscardGuard } from './useDiscardGuard';
import { useSaving } from './useSaving';

export interface FormOptions<Typed extends FieldValues, Values> {
  form: UseFormReturn<Typed, unknown, Values>;
  /** Null when the user backed out of a question. Absent where nothing can be saved. */
  onSave?: (values: Values) => Promise<Result | null>;
  /** Leaves the screen, once it no longer asks about unsaved input. */
  onSaved(): void;
  onDiscard?: () => void;
  saveLabel?: string;
  saveKind?: ButtonProps['kind'];
  confirmation?: string;
}

/** A form's Save button, with its failure message and the question before discarding. */
export function FormFooter<Typed extends FieldValues, Values>(
  options: FormOptions<Typed, Values>,
): ReactNode {
  const { form, onSave, saveLabel, saveKind, confirmation } = options;
  const { t } = useTranslation();
  const { save, busy, problem } = useSaving();
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState(false);
  useDiscardGuard(isDirty && !saved && !!onSave, options.onDiscard);

  const leave = useEffectEvent(options.onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  const submit = form.handleSubmit(async (values) => {
    if (onSave && (await save(() => onSave(values), confirmation))) setSaved(true);
  });
  useEnterKey(() => void submit());

  return (
    <>
      <ProblemBanner problem={problem} />
      <FieldErrorsNote control={form.control} />
      <Button
        label={saveLabel ?? t('common.save')}
        kind={saveKind}
        busy={busy || saved}
        disabled={!onSave}
        onPress={() => void submit()}
      />
    </>
  );
}
