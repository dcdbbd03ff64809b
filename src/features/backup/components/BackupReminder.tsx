import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { size, space } from '@/theme';
import { useLastBackup } from '../hooks/useLastBackup';

/** A quiet line that leads to Export. Absent while every entry is in a backup. */
export function BackupReminder(): ReactNode {
  const { paths } = useOpenPurse();
  const { reminder } = useLastBackup();
  if (!reminder) return null;
  return (
    <Tap style={styles.line} onPress={() => router.navigate(paths.export())}>
      <Icon name="archive-outline" size={18} />
      <Text variant="small" tone="muted">
        {reminder}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
