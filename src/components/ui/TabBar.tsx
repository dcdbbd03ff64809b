import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { corner, size, space, themedStyles, useIsWide } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface TabFace {
  /** The route's name. */
  name: string;
  label: string;
  icon: IconName;
}

interface Props extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  tabs: readonly TabFace[];
}

const Tab = memo(function Tab(
  props: TabFace & { selected: boolean; onOpen(name: string): void },
): ReactNode {
  const { name, label, icon, selected, onOpen } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const tone = selected ? 'accent' : 'muted';

  return (
    <Tap
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onOpen(name)}
      style={[styles.tab, wide && styles.railTab]}
    >
      <View style={[styles.marker, selected && styles.marked]}>
        <Icon name={icon} tone={tone} />
      </View>
      <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tap>
  );
});

/** Along the bottom of a phone, and a rail down the side of a tablet. */
export function TabBar({ tabs, state, navigation }: Props): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <SafeAreaView
      role="navigation"
      edges={wide ? ['left', 'top', 'bottom'] : ['left', 'right', 'bottom']}
      style={[styles.ground, wide ? styles.railEdge : styles.barEdge]}
    >
      <View role="tablist" style={wide ? styles.rail : styles.bar}>
        {tabs.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            selected={state.routes[state.index]?.name === tab.name}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.card, borderColor: palette.line },
  barEdge: { borderTopWidth: 1 },
  railEdge: { borderRightWidth: 1 },
  bar: { flexDirection: 'row', paddingVertical: space.xs },
  rail: { flex: 1, width: size.rail, paddingVertical: space.sm },
  tab: { flex: 1, minHeight: size.mainButton, alignItems: 'center', justifyContent: 'center' },
  railTab: { maxHeight: 80 },
  marker: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: corner.pill },
  marked: { backgroundColor: palette.accentSoft },
}));
