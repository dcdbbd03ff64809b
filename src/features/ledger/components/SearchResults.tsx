import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { isFiltering } from '@/core/logic/ledgerFilter';
import type { Found } from '../hooks/useLedgerSearch';
import { FilterBar } from './FilterBar';
import { FoundSummary } from './FoundSummary';
import { LedgerList } from './LedgerList';

interface Props extends Found {
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export const SearchResults = memo(function SearchResults(props: Props): ReactNode {
  const { sought, filter, setFilter, lines, clear, ...list } = props;
  const { t } = useTranslation();
  const found = { lines, cashView: filter.cash };
  const narrowed = sought !== '' || isFiltering(filter);
  const filters = useMemo(
    () => <FilterBar filter={filter} onChange={setFilter} />,
    [filter, setFilter],
  );

  return (
    <LedgerList
      {...list}
      {...found}
      query={sought}
      header={
        <>
          {filters}
          {narrowed && lines.length > 0 && <FoundSummary {...found} onClear={clear} />}
        </>
      }
      empty={
        <EmptyState
          icon="search-outline"
          tone="muted"
          title={t('ledger.noMatch.title')}
          message={t('ledger.noMatch.message')}
          action={{ label: t('ledger.found.clear'), kind: 'secondary', onPress: clear }}
        />
      }
    />
  );
});
