import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, size, space, themedStyles } from '@/theme';
import { Tap } from './Tap';
import { TitleAndDetail } from './TitleAndDetail';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, because the system's own is a small target for wet hands. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TitleAndDetail title={label} detail={hint} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 52,
    padding: 3,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.sunken,
    alignItems: 'flex-start',
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onAccent },
}));
