import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, EmptyState, TextField } from '@/components/ui';
import { LIMITS } from '@/core/models/limits';
import { space } from '@/theme';
import type { LedgerSearchState } from '../hooks/useLedgerSearch';
import { FilterBar } from './FilterBar';
import { FoundSummary } from './FoundSummary';
import { LedgerList } from './LedgerList';

interface Props {
  search: LedgerSearchState;
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export function SearchableLedger({ search, ...list }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, filter, lines, clear } = search;
  const found = { lines, cashView: filter.cash };
  return (
    <Column gap="none" grow>
      <View style={styles.search}>
        <TextField
          label={t('ledger.search')}
          placeholder={t('ledger.search')}
          hideLabel
          icon="search-outline"
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={LIMITS.textLength}
          value={query}
          onFocus={search.prepare}
          onChangeText={search.setQuery}
        />
      </View>
      <LedgerList
        {...list}
        {...found}
        query={query}
        header={
          <>
            <FilterBar filter={filter} onChange={search.setFilter} />
            {search.narrowed && lines.length > 0 && <FoundSummary {...found} onClear={clear} />}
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
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
