import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, CREW_COLOURS } from '@/theme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = [], ...others] = name
    .trim()
    .split(/[\s(]+/)
    .map((word) => [...word]);
  return [first[0], others.at(-1)?.[0] ?? first[1]].join('').toUpperCase();
}

interface Props {
  name: string;
  /** The person's place in the crew, which picks their colour. */
  place: number;
  small?: boolean;
}

export function Avatar({ name, place, small }: Props): ReactNode {
  const colours = COLOURS[place % COLOURS.length];
  return (
    <View aria-hidden style={[styles.square, small && styles.small, colours?.ground]}>
      <Text variant={small ? 'tab' : 'label'} allowFontScaling={false} style={colours?.ink}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const COLOURS = CREW_COLOURS.map(({ ground, ink }) =>
  StyleSheet.create({ ground: { backgroundColor: ground }, ink: { color: ink } }),
);

const styles = StyleSheet.create({
  square: {
    width: 40,
    height: 40,
    borderRadius: corner.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 30, height: 30 },
});
