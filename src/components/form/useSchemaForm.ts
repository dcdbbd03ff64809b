import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

/** A form that holds what was typed, and submits what the schema reads from it. */
export function useSchemaForm<Typed extends FieldValues, Values>(
  schema: z.ZodType<Values, Typed>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Values> {
  return useForm({ resolver: zodResolver(schema), defaultValues: initial as DefaultValues<Typed> });
}
