import {
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, SectionList } from 'react-native';
import { PurseChromeContext } from '@/components/purse';
import { Text } from '@/components/ui';
import { newestDaysFirst, type LedgerDay, type LedgerLine } from '@/core/logic/journal';
import type { Day } from '@/core/models/primitives';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/store/deviceContext';
import { size, space, themedStyles } from '@/theme';
import { LedgerRow } from './LedgerRow';

function DayHeading({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  const date = useFormats().day(day, thisYear ? 'weekday' : 'full');
  return (
    <Text variant="label" tone="muted" role="heading" aria-level={2} style={useStyles().day}>
      {day === today ? t('ledger.today', { date }) : date}
    </Text>
  );
}

interface Props {
  /** In ledger order. */
  lines: readonly LedgerLine[];
  query: string;
  selectedId: string | undefined;
  cashView: boolean;
  header: ReactElement;
  empty: ReactElement;
  onOpen(id: string): void;
}

export function LedgerList({ lines, query, selectedId, header, empty, ...row }: Props): ReactNode {
  const styles = useStyles();
  const { refreshControl } = use(PurseChromeContext);
  const days = useMemo(() => newestDaysFirst(lines), [lines]);
  const list = useRef<SectionList<LedgerLine, LedgerDay>>(null);
  const [scrolled, setScrolled] = useState(false);

  const newestId = lines.at(-1)?.id;
  const backToTop = useEffectEvent(() => {
    if (scrolled) list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  });
  useEffect(() => backToTop(), [newestId, query]);

  return (
    <SectionList
      ref={list}
      testID="ledger-list"
      sections={days}
      renderSectionHeader={({ section }) => <DayHeading day={section.key} />}
      renderItem={({ item, index, section }) => (
        <LedgerRow
          {...row}
          line={item}
          first={index === 0}
          last={index === section.data.length - 1}
          selected={item.id === selectedId}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={10}
      // At the top, where each key of a search replaces every row, few are kept out of sight.
      windowSize={scrolled ? 7 : 2}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      // In a browser the list loses its place at a sticky heading, and mounts every row above it.
      stickySectionHeadersEnabled={Platform.OS !== 'web'}
      // Android loses track of clipped rows when the sticky headings change under a search.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: space.md, paddingBottom: size.floatingClearance },
  day: { paddingTop: space.md, paddingBottom: space.sm, backgroundColor: palette.page },
}));
