import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KIND_ICONS } from '@/components/purse';
import { IconTile, ListCard, ListRow, Row, Tap, Text } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { space } from '@/theme';

// Above this text size, a third of a phone's width no longer holds a word.
const LARGEST_SCALE_ABREAST = 1.25;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const { fontScale } = useWindowDimensions();
  const shortcuts = [
    { label: t('home.collect'), icon: KIND_ICONS.payment, path: paths.payments() },
    { label: t('cash.count.title'), icon: KIND_ICONS.cashCount, path: paths.countCash() },
    { label: t('cash.move.title'), icon: KIND_ICONS.transfer, path: paths.moveMoney() },
  ].map(({ label, icon, path }) => ({
    label,
    tile: <IconTile name={icon} />,
    open: () => router.navigate(path),
  }));

  return fontScale > LARGEST_SCALE_ABREAST ? (
    <ListCard>
      {shortcuts.map(({ label, tile, open }) => (
        <ListRow key={label} title={label} leading={tile} onPress={open} chevron />
      ))}
    </ListCard>
  ) : (
    <Row align="stretch" gap="xs">
      {shortcuts.map(({ label, tile, open }) => (
        <Tap key={label} onPress={open} style={styles.shortcut}>
          {tile}
          <Text variant="label" align="center">
            {label}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: space.sm },
});
