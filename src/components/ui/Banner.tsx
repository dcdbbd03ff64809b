import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, useSoftGrounds, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  muted: 'information-circle-outline',
  accent: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  actions?: ButtonProps[];
}

export function Banner({ message, title, tone = 'muted', icon, actions = [] }: Props): ReactNode {
  const style = [styles.banner, useSoftGrounds()[tone]];
  return (
    <Column role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
      <Row align="start">
        <Icon name={icon ?? ICONS[tone]} tone={tone} size={19} />
        <Column gap="xs" grow>
          {title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button key={action.label} kind="secondary" compact {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: corner.input, padding: space.sm + space.xs },
});
