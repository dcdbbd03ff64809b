import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { corner, size, space, themedStyles, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text, type Tone } from './Text';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** For a button inside a row or a card. */
  compact?: boolean;
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', icon, compact, busy, onPress, style, ...rest } = props;
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  const spinner = kind === 'primary' ? palette.onAccent : palette.accentText;
  return (
    <Tap
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
    >
      {busy && <ActivityIndicator color={spinner} aria-hidden />}
      {icon && !busy && <Icon name={icon} tone={tone} size={20} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tap {...rest} aria-label={label} style={[useStyles().iconButton, style]}>
      <Icon name={icon} tone={tone ?? 'plain'} size={24} />
    </Tap>
  );
}

export function FloatingAdd({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={[styles.iconButton, styles.floating]}>
      <Icon name="add" tone="onAccent" size={32} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.mainButton,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md, paddingVertical: space.xs },
  primary: { backgroundColor: palette.accent },
  secondary: { borderWidth: 1, borderColor: palette.accent },
  quiet: {},
  danger: { backgroundColor: palette.dangerSoft },
  iconButton: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: size.mainButton,
    height: size.mainButton,
    backgroundColor: palette.accent,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
