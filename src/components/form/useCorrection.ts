import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import type { Action } from '@/core/actions/action';
import { recordEntries } from '@/core/actions/entries';
import { correctEntry } from '@/core/actions/mistakes';
import { findEntryOf } from '@/core/logic/ledger';
import type { EntryKind, EntryOf, NewEntry } from '@/core/models/entry';
import { useOpenPurse } from '@/store/openPurse';
import { useFieldRules, type FieldRule } from './useFieldRules';

export interface Correction<Kind extends EntryKind> {
  /** The entry to prefill from. Undefined when the form makes a new one. */
  original: EntryOf<Kind> | undefined;
  /** Demands a reason only when correcting. */
  reasonRule: FieldRule<string>;
  recordOrCorrect(entry: NewEntry, reason: string, keepReimbursements?: boolean): Action;
}

/** Every entry's form is also its "Correct this" form, when opened with `?corrects=`. */
export function useCorrection<Kind extends EntryKind>(kind: Kind): Correction<Kind> {
  const { corrects } = useLocalSearchParams<{ corrects?: string }>();
  const original = findEntryOf(useOpenPurse().snapshot, kind, corrects);
  const rules = useFieldRules();
  return {
    original,
    reasonRule: original ? rules.reason : z.string(),
    recordOrCorrect: (entry, reason, keepReimbursements) =>
      original
        ? correctEntry({ entryId: original.id, reason, keepReimbursements }, entry)
        : recordEntries([entry]),
  };
}
