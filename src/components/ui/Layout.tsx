import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useIsWide, type Space } from '@/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'sm', align = 'stretch', grow, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gaps[gap], alignments[align], grow && styles.grow, style]} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

export function Row({ align = 'center', wrap, spread, style, ...rest }: RowProps): ReactNode {
  const row = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Column {...rest} align={align} style={row} />;
}

/** Equal columns on a tablet, and one below the other on a phone. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <Column gap="lg" style={wide && styles.row}>
      {Children.map(children, (child) => child && <View style={wide && styles.grow}>{child}</View>)}
    </Column>
  );
}

const gaps = StyleSheet.create({
  none: { gap: space.none },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const alignments = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
