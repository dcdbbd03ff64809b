import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFieldRules, useSchemaForm, type FieldRule } from '@/components/form';
import { SHARE_RANGE, type Person } from '@/core/models/person';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';

type Typed = Record<'name' | 'share' | 'joinDate' | 'leaveDate' | 'household', string>;
type Values<Name> = Omit<Person, 'id' | 'name'> & { name: Name };
export type PersonForm<Name> = UseFormReturn<Typed, unknown, Values<Name>>;

/** For one person, or for a list of new ones who share the other details. */
export function usePersonForm<Name>(nameRule: FieldRule<Name>, person?: Person): PersonForm<Name> {
  const { t } = useTranslation();
  const { decimal, dayRange } = useFormats();
  const rules = useFieldRules();
  const { startDate, endDate } = useOpenPurse().snapshot.purse;

  const voyageDay = rules.day.refine(
    (day) => startDate <= day && day <= endDate,
    t('people.outsideVoyage', { dates: dayRange(startDate, endDate, 'full') }),
  );
  const details = z
    .object({
      share: rules.decimal(SHARE_RANGE),
      joinDate: voyageDay,
      // Staying to the end is stored as no leave date. An untouched one must not read as a change.
      leaveDate: voyageDay.transform((day) =>
        day === endDate && day !== person?.leaveDate ? null : day,
      ),
      household: rules.orBlank(rules.name),
    })
    .refine(({ joinDate, leaveDate }) => leaveDate === null || joinDate <= leaveDate, {
      path: ['leaveDate'],
      error: t('people.leavesBeforeJoining'),
    });

  return useSchemaForm<Typed, Values<Name>>(z.object({ name: nameRule }).and(details), {
    name: person?.name ?? '',
    share: decimal(person?.share ?? SHARE_RANGE.max),
    joinDate: person?.joinDate ?? startDate,
    leaveDate: person?.leaveDate ?? endDate,
    household: person?.household ?? '',
  });
}
