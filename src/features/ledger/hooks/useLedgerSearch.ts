import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerLine } from '@/core/logic/journal';
import { filterLines, NO_FILTER, type LedgerFilter } from '@/core/logic/ledgerFilter';
import { pausing, withProgress } from '@/core/steps';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { createSearch } from '../search';

export interface Found {
  /** The query that the lines answer. It may lag behind, so that typing never waits for the list. */
  sought: string;
  /** In ledger order. */
  lines: readonly LedgerLine[];
  filter: LedgerFilter;
  setFilter(filter: LedgerFilter): void;
  clear(): void;
}

export interface LedgerSearchState extends Found {
  query: string;
  setQuery(query: string): void;
  /** For the moment between reaching for the search field and typing in it. */
  prepare(): void;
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

  const clear = useCallback(() => {
    setQuery('');
    setFilter(NO_FILTER);
  }, []);

  const prepare = (): void => void withProgress(search.prepare(), pausing());
  return { query, setQuery, filter, setFilter, clear, prepare, sought, lines };
}
