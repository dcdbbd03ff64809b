import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { size } from './metrics';
import { PALETTES, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Makes a hook that returns these styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(define(PALETTES[scheme])));
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.tablet;
}
