import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerLine } from '@/core/logic/journal';
import { filterLines, isFiltering, NO_FILTER, type LedgerFilter } from '@/core/logic/ledgerFilter';
import { pausing, withProgress } from '@/core/steps';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { createSearch } from '../search';

export interface LedgerSearchState {
  query: string;
  setQuery(query: string): void;
  filter: LedgerFilter;
  setFilter(filter: LedgerFilter): void;
  clear(): void;
  /** For the moment between reaching for the search field and typing in it. */
  prepare(): void;
  narrowed: boolean;
  /** In ledger order. They may lag behind the query, so that typing never waits for the list. */
  lines: readonly LedgerLine[];
}

export function useLedgerSearch(): LedgerSearchState {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot } = useOpenPurse();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const sought = useDeferredValue(query.trim());

  const search = useMemo(() => createSearch(t, formats, snapshot), [t, formats, snapshot]);
  const filtered = useMemo(() => filterLines(snapshot, filter), [snapshot, filter]);
  const lines = useMemo(() => search.find(filtered, sought), [search, filtered, sought]);

  function clear(): void {
    setQuery('');
    setFilter(NO_FILTER);
  }

  const prepare = (): void => void withProgress(search.prepare(), pausing());
  const narrowed = sought !== '' || isFiltering(filter);
  return { query, setQuery, filter, setFilter, clear, prepare, narrowed, lines };
}
