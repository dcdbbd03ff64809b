import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space } from '@/theme';
import { Icon, useSoftGrounds, type IconName } from './Icon';
import { Row } from './Layout';
import { Text, type Tone } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: Props): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, useSoftGrounds()[tone]]}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: corner.pill,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
  },
});
