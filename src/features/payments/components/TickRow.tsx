import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Tap, TitleAndDetail, useRowStyles } from '@/components/ui';
import { space } from '@/theme';

interface Props {
  title: string;
  detail: string;
  leading: ReactNode;
  ticked: boolean;
  onChange(ticked: boolean): void;
}

export function TickRow({ title, detail, leading, ticked, onChange }: Props): ReactNode {
  return (
    <Tap
      role="checkbox"
      aria-label={`${title}, ${detail}`}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      style={useRowStyles().row}
    >
      {leading}
      <TitleAndDetail {...{ title, detail }} />
      <Icon
        name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={ticked ? 'accent' : 'muted'}
        size={28}
      />
    </Tap>
  );
}

/** The fields that belong to the row above. */
export function UnderRow({
  inLine,
  children,
}: {
  inLine?: boolean;
  children: ReactNode;
}): ReactNode {
  return <Column style={[styles.under, inLine && styles.inLine]}>{children}</Column>;
}

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row' },
  under: { paddingHorizontal: space.md, paddingBottom: space.md },
});
