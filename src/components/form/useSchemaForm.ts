import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

/** A form that holds what was typed, and submits what the schema reads from it. */
export function useSchemaForm<Typed extends FieldValues, Values>(
  schema: z.ZodType<Values, Typed>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Values> {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });

  // An error can be mended from another field, and by itself only the edited one is checked again.
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ isSubmitted }) => void (isSubmitted && trigger()),
      }),
    [subscribe, trigger],
  );
  return form;
}
