import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Loading, Tap } from '@/components/ui';
import { corner, space, themedStyles } from '@/theme';
import { JpegImage } from './JpegImage';

interface Props {
  /** Absent while it loads. */
  jpeg?: Uint8Array;
  onPress(): void;
}

/** The top of a receipt, where the shop's name is. */
export function Thumbnail({ jpeg, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!jpeg) {
    return (
      <View style={styles.frame}>
        <Loading />
      </View>
    );
  }
  return (
    <Tap aria-label={t('receipts.view')} onPress={onPress} style={styles.frame}>
      <JpegImage jpeg={jpeg} contentPosition="top" style={StyleSheet.absoluteFill} />
      <View style={styles.corner}>
        <Badge label={t('receipts.view')} tone="onAccent" icon="expand-outline" />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    height: 168,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.sunken,
  },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
