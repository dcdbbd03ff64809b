import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import type { TextStyle } from 'react-native';

export const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold };

const style = (
  fontFamily: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TEXT_VARIANTS = {
  figure: style('Figtree_700Bold', 34, 42),
  title: style('Figtree_700Bold', 24, 28),
  heading: style('Figtree_700Bold', 20, 26),
  strong: style('Figtree_600SemiBold', 16, 22),
  body: style('Figtree_400Regular', 16, 22),
  label: style('Figtree_600SemiBold', 14, 19),
  small: style('Figtree_400Regular', 14, 19),
  tab: style('Figtree_600SemiBold', 12, 16),
};
export type TextVariant = keyof typeof TEXT_VARIANTS;
