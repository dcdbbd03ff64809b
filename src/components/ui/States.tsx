import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { corner, size, space, themedStyles, usePalette } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, useSoftGrounds, type IconName } from './Icon';
import { Column } from './Layout';
import { Text, type Tone } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
}

/** Stands in for content that is absent or failed to load. */
export function EmptyState({ icon, title, message, tone = 'accent', action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" align="center" style={styles.state}>
      <View style={[styles.emblem, useSoftGrounds()[tone]]}>
        <Icon name={icon} tone={tone} size={36} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function Loading({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column gap="md" align="center" style={useStyles().state}>
      <ActivityIndicator
        size="large"
        color={palette.accent}
        aria-label={label ?? t('common.loading')}
      />
      {label && (
        <Text tone="muted" align="center">
          {label}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(() => ({
  state: {
    width: '100%',
    maxWidth: size.sheet,
    alignSelf: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  words: { alignSelf: 'stretch' },
  emblem: { padding: space.md + space.xs, borderRadius: corner.pill },
}));
