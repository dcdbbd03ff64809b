import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme';

/** On Android a scroll view hands itself to this as `children`, so every prop is passed on. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { accent, card } = usePalette();
  return (
    <RefreshControl
      {...props}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}
