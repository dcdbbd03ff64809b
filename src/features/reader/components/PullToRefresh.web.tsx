import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';
import { IconTile } from '@/components/ui';
import { space, themedStyles } from '@/theme';

const FAR_ENOUGH = 72;

function isScrolled(element: Element | null): boolean {
  return !!element && (element.scrollTop > 0 || isScrolled(element.parentElement));
}

const heightOf = (event: GestureResponderEvent): number => event.nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's RefreshControl ignores a pull. A scroll view hands itself in as `children`. */
export function PullToRefresh({ onRefresh, style, children }: RefreshControlProps): ReactNode {
  const styles = useStyles();
  const start = useRef(Infinity);
  const [pulled, setPulled] = useState(false);
  return (
    <View
      style={style}
      onTouchStart={(event) => {
        start.current = isScrolled(event.target as unknown as Element) ? Infinity : heightOf(event);
      }}
      onTouchMove={(event) => setPulled(heightOf(event) - start.current > FAR_ENOUGH)}
      onTouchCancel={() => setPulled(false)}
      onTouchEnd={() => {
        if (pulled) onRefresh?.();
        setPulled(false);
      }}
    >
      {children}
      {pulled && (
        <View style={styles.sign}>
          <IconTile name="refresh-outline" tone="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  sign: { position: 'absolute', top: space.md, alignSelf: 'center' },
}));
