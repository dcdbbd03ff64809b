import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '@/theme';
import { useToneStyles, type Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration: the text or control beside it carries the name. */
export function Icon({ name, tone = 'muted', size = 22 }: Props): ReactNode {
  return <Ionicons name={name} size={size} style={useToneStyles()[tone]} aria-hidden />;
}

/** An icon on a rounded square, the size of an avatar. */
export function IconTile({ name, tone = 'accent' }: Omit<Props, 'size'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, useSoftGrounds()[tone]]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

export const useSoftGrounds = themedStyles((palette) => ({
  plain: { backgroundColor: palette.sunken },
  muted: { backgroundColor: palette.sunken },
  accent: { backgroundColor: palette.accentSoft },
  danger: { backgroundColor: palette.dangerSoft },
  warning: { backgroundColor: palette.warningSoft },
  onAccent: { backgroundColor: palette.accent },
}));

const useStyles = themedStyles(() => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: corner.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
