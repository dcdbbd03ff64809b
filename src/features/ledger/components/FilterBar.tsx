import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORY_ICONS, KIND_ICONS, personChoice } from '@/components/purse';
import { Chip } from '@/components/ui';
import type { LedgerFilter } from '@/core/logic/ledgerFilter';
import { CATEGORIES } from '@/core/models/category';
import type { EntryKind } from '@/core/models/entry';
import { useOpenPurse } from '@/store/openPurse';
import { space } from '@/theme';
import { FilterMenu } from './FilterMenu';

const KINDS = Object.keys(KIND_ICONS) as EntryKind[];

interface Props {
  filter: LedgerFilter;
  onChange(filter: LedgerFilter): void;
}

export function FilterBar({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { people } = useOpenPurse().snapshot;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        aria-checked={filter.cash}
        label={t('terms.pocket.cash')}
        selected={filter.cash}
        onPress={() => onChange({ ...filter, cash: !filter.cash })}
      />
      <FilterMenu
        label={t('ledger.filter.kind')}
        choices={KINDS.map((value) => ({
          value,
          label: t(`terms.kind.${value}`),
          icon: KIND_ICONS[value],
        }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <FilterMenu
        label={t('ledger.facts.category')}
        choices={CATEGORIES.map((value) => ({
          value,
          label: t(`terms.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterMenu
        label={t('ledger.filter.person')}
        choices={people.map(personChoice)}
        value={filter.personId}
        onChange={(personId) => onChange({ ...filter, personId })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
