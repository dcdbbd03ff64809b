import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { space, themedStyles } from '@/theme';

export function SampleMarker(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().strip}>
      <Text variant="label" tone="warning" align="center">
        {t('common.sample.marker')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { padding: space.xs, marginBottom: space.xs, backgroundColor: palette.warningSoft },
}));
