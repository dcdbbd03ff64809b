import { router } from 'expo-router';
import { useEffect, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Column, Icon, Row, Tap, Text } from '@/components/ui';
import { useDevice } from '@/store/deviceContext';
import { size, space, themedStyles, usePalette } from '@/theme';
import { ageOf } from '../age';
import { codePath } from '../crewPaths';
import type { Refresh } from '../hooks/useRefresh';

const TICK_MS = 30_000;

function useAge(isoTime: string): string {
  const { t } = useTranslation();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const { unit, count } = ageOf(isoTime, useDevice().now());
  return t(`reader.age.${unit}`, { count });
}

export function RefreshButton({ refresh }: { refresh: Refresh }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Tap
      aria-label={t('reader.refresh')}
      aria-busy={refresh.busy}
      onPress={refresh.busy ? undefined : refresh.now}
      style={useStyles().button}
    >
      {refresh.busy ? (
        <ActivityIndicator color={palette.accent} aria-hidden />
      ) : (
        <Icon name="refresh-outline" tone="plain" size={24} />
      )}
    </Tap>
  );
}

/** The copy's age, and why it may be behind. */
export function CopyStatus({
  updatedAt,
  problem,
}: Pick<Refresh, 'problem'> & { updatedAt: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const age = useAge(updatedAt);
  return (
    <Row testID="copy-status" gap="md" wrap style={[styles.strip, problem && styles.stale]}>
      <Column gap="none" style={styles.words}>
        <View aria-live="polite">
          {problem && (
            <Text variant="label" tone="warning" align="center">
              {t(`reader.stale.${problem}`)}
            </Text>
          )}
        </View>
        <Text variant="small" tone={problem ? 'warning' : 'muted'} align="center">
          {age}
        </Text>
      </Column>
      {problem === 'notFound' && (
        <Button compact label={t('reader.newCode')} onPress={() => router.navigate(codePath())} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    justifyContent: 'center',
    rowGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    marginBottom: space.xs,
    backgroundColor: palette.sunken,
  },
  stale: { paddingVertical: space.sm, backgroundColor: palette.warningSoft },
  words: { maxWidth: '100%' },
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
