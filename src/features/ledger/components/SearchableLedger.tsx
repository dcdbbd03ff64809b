import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, TextField } from '@/components/ui';
import { LIMITS } from '@/core/models/limits';
import { space } from '@/theme';
import type { LedgerSearchState } from '../hooks/useLedgerSearch';
import { SearchResults } from './SearchResults';

interface Props {
  search: LedgerSearchState;
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export function SearchableLedger({ search, ...list }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, setQuery, prepare, ...found } = search;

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
          onFocus={prepare}
          onChangeText={setQuery}
        />
      </View>
      <SearchResults {...list} {...found} />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
