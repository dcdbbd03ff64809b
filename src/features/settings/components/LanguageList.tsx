import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListCard, Tap, Text } from '@/components/ui';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/i18n/languages';
import { size, space } from '@/theme';

interface Props {
  /** Null follows the device. */
  value: Language | null;
  onChange(language: Language | null): void;
}

export function LanguageList({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.language.label')}>
      <ListCard>
        {[null, ...LANGUAGE_CODES].map((language) => {
          const name = language ? LANGUAGES[language].name : t('settings.language.device');
          const checked = language === value;
          return (
            <Tap
              key={language ?? 'device'}
              role="radio"
              aria-label={name}
              aria-checked={checked}
              accessibilityLanguage={language ?? undefined}
              onPress={() => onChange(language)}
              style={styles.row}
            >
              <Text variant={checked ? 'strong' : 'body'} grow>
                {name}
              </Text>
              {checked && <Icon name="checkmark" tone="accent" />}
            </Tap>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
