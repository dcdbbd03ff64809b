import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, themedStyles, type TextVariant } from '@/theme';

export type Tone = 'plain' | 'muted' | 'accent' | 'danger' | 'warning' | 'onAccent';

const LARGE_TYPE: TextVariant[] = ['figure', 'title', 'heading'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  struck?: boolean;
  /** Digits of equal width, so that a column of them lines up. */
  tabular?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', tone = 'plain', align, struck, tabular, grow, style, ...rest } = props;
  const styles = useStyles();
  const tones = useToneStyles();
  return (
    <NativeText
      // Large type that doubled would leave no room for anything else.
      maxFontSizeMultiplier={LARGE_TYPE.includes(variant) ? 1.4 : 2}
      {...rest}
      style={[
        styles[variant],
        styles.withinParent,
        tones[tone],
        align && styles[align],
        struck && styles.struck,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export const useToneStyles = themedStyles((palette) => ({
  plain: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accentText },
  danger: { color: palette.danger },
  warning: { color: palette.warning },
  onAccent: { color: palette.onAccent },
}));

const useStyles = themedStyles(() => ({
  ...TEXT_VARIANTS,
  withinParent: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
}));
