import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { daySchema, type Day } from '@/core/models/primitives';
import { fail, succeed, type Result } from '@/core/result';
import {
  parseAmount,
  parseDecimal,
  type AmountRules,
  type DecimalRules,
} from '@/core/text/numbers';
import { parseDescription, parseName, parseReason } from '@/core/text/words';
import { useFormats } from '@/i18n/LocaleProvider';
import { problemText } from '@/i18n/translator';

/** Reads a field's text into a value, or fails with a message in the user's language. */
export type FieldRule<Value> = z.ZodType<Value, string>;

export interface FieldRules {
  from<Value>(parse: (typed: string) => Result<Value>): FieldRule<Value>;
  name: FieldRule<string>;
  description: FieldRule<string>;
  reason: FieldRule<string>;
  day: FieldRule<Day>;
  amount(rules: Omit<AmountRules, 'locale'>): FieldRule<number>;
  decimal(rules: Omit<DecimalRules, 'locale'>): FieldRule<number>;
  /** Lets the field stay empty, which reads as null. */
  orBlank<Value>(rule: FieldRule<Value>): FieldRule<Value | null>;
}

function createFieldRules(t: TFunction, locale: string): FieldRules {
  const from: FieldRules['from'] = (parse) =>
    z.string().transform((typed, context) => {
      const parsed = parse(typed);
      if (parsed.ok) return parsed.value;
      context.issues.push({
        code: 'custom',
        input: typed,
        message: problemText(t, parsed.problem),
      });
      return z.NEVER;
    });

  return {
    from,
    name: from(parseName),
    description: from(parseDescription),
    reason: from(parseReason),
    day: from((day) => (daySchema.safeParse(day).success ? succeed(day) : fail('badDate'))),
    amount: (rules) => from((typed) => parseAmount(typed, { ...rules, locale })),
    decimal: (rules) => from((typed) => parseDecimal(typed, { ...rules, locale })),
    orBlank: (rule) =>
      z
        .string()
        .transform((typed) => (typed.trim() === '' ? null : typed))
        .pipe(rule.nullable()),
  };
}

export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const { locale } = useFormats();
  return useMemo(() => createFieldRules(t, locale), [t, locale]);
}
