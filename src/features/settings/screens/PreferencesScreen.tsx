import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ChoiceChips, Field, Screen } from '@/components/ui';
import { useFormats, useLanguageRetry } from '@/i18n/LocaleProvider';
import { goBack } from '@/navigation/goBack';
import { usePreferences, useToday } from '@/store/deviceContext';
import { LanguageList } from '../components/LanguageList';

const THEMES = [
  { value: 'system', icon: 'contrast-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const { theme, language, update } = usePreferences((state) => state);
  const retry = useLanguageRetry();
  const example = { amount: money(1_234_567, 'EUR'), day: day(useToday(), 'full') };

  return (
    <Screen
      title={t('settings.title')}
      onBack={() => goBack('/')}
      footer={
        retry && (
          <>
            <Banner tone="danger" message={t('settings.language.failed')} />
            <Button label={t('common.tryAgain')} onPress={retry} />
          </>
        )
      }
    >
      <ChoiceChips
        label={t('settings.theme.label')}
        choices={THEMES.map((face) => ({ ...face, label: t(`settings.theme.${face.value}`) }))}
        value={theme}
        onChange={(chosen) => update({ theme: chosen })}
      />
      <Field label={t('settings.language.label')} hint={t('settings.language.example', example)}>
        <LanguageList value={language} onChange={(chosen) => update({ language: chosen })} />
      </Field>
    </Screen>
  );
}
