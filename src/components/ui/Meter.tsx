import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '@/theme';

const HEIGHT = 10;

interface Props {
  /** The same in words, for a screen reader. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: 'accent' | 'warning' | 'danger' | 'outline';
}

export function Meter({ label, fraction, tone = 'accent' }: Props): ReactNode {
  const palette = usePalette();
  const bar = { height: HEIGHT, rx: HEIGHT / 2 };
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...bar} width="100%" fill={palette.line} />
        {fraction > 0 && (
          <Rect {...bar} width={`${Math.min(1, fraction) * 100}%`} fill={palette[tone]} />
        )}
      </Svg>
    </View>
  );
}
