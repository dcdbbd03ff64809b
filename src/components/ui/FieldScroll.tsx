import { useRef, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from '@/theme';

/**
 * Keeps the focused field in view when the keyboard shrinks the list. Android does so by itself.
 * iOS scrolls before the list has shrunk, which leaves a low field behind the footer.
 */
export function FieldScroll(props: ScrollViewProps): ReactNode {
  const list = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + space.xl - layout.height);
        if (y > scrolled.current) list.current?.scrollTo({ y });
      },
    );
  }

  const onIos: ScrollViewProps = {
    innerViewRef: content,
    onLayout: reveal,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
  };
  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="handled"
      // So that a keyboard can scroll a page that has no control on it.
      tabIndex={Platform.select({ web: 0 })}
      {...(Platform.OS === 'ios' && onIos)}
      {...props}
    />
  );
}
