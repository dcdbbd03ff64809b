import { createContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

/** What each build adds around the screens that the two share. */
export interface PurseChrome {
  actions?: ReactNode;
  notice?: ReactNode;
  /** The way out of the purse from its tabs. */
  exit?: { label: string; go(): void };
  /** Pull to refresh, for the tabs. */
  refreshControl?: ScrollViewProps['refreshControl'];
}

export const PurseChromeContext = createContext<PurseChrome>({});
