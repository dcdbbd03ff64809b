import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PurseTab } from '@/components/purse';
import { Row } from '@/components/ui';
import { findLine, linesOf } from '@/core/logic/journal';
import { useOpenPurse } from '@/store/openPurse';
import { size, space, useIsWide } from '@/theme';
import { EmptyLedger } from '../components/EmptyLedger';
import { LineDetail, type Editing } from '../components/LineDetail';
import { SearchableLedger } from '../components/SearchableLedger';
import { useLedgerSearch } from '../hooks/useLedgerSearch';

export function LedgerScreen({ editing }: { editing?: Editing }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const wide = useIsWide();
  const search = useLedgerSearch();
  const [chosenId, choose] = useState('');
  const open = useCallback(
    (id: string) => (wide ? choose(id) : router.navigate(paths.entry(id))),
    [wide, paths],
  );

  const title = t('shell.tabs.ledger');
  if (linesOf(snapshot).length === 0) {
    return (
      <PurseTab title={title} addsExpenses wide={wide}>
        <EmptyLedger />
      </PurseTab>
    );
  }

  const shown = wide ? (findLine(snapshot, chosenId) ?? search.lines.at(-1)) : undefined;
  return (
    <PurseTab title={title} addsExpenses wide={wide} ownScroll>
      <Row gap="none" align="stretch" grow>
        <SearchableLedger search={search} selectedId={shown?.id} onOpen={open} />
        {wide && (
          <ScrollView
            key={shown?.id}
            testID="detail-pane"
            tabIndex={0}
            style={styles.pane}
            contentContainerStyle={styles.detail}
          >
            {shown && <LineDetail line={shown} onOpen={open} editing={editing} />}
          </ScrollView>
        )}
      </Row>
    </PurseTab>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  detail: {
    padding: space.sm,
    paddingRight: space.md,
    paddingBottom: size.floatingClearance,
    gap: space.md,
  },
});
