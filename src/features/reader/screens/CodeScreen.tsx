import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Banner, Button, Column, Icon, Meter, Row, Screen, Text, TextField } from '@/components/ui';
import { PreferencesButton } from '@/features/settings/components/PreferencesLinks';
import { goBack } from '@/navigation/goBack';
import { useReader } from '@/store/reader/readerContext';
import { size, space } from '@/theme';
import { crewPaths } from '../crewPaths';
import { useJoining } from '../hooks/useJoining';

function Welcome(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center" style={styles.welcome}>
      <Image source={require('../../../../assets/crew/mark.png')} style={styles.mark} aria-hidden />
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {t('reader.code.welcome')}
      </Text>
      <Text tone="muted" align="center">
        {t('reader.code.promise')}
      </Text>
    </Column>
  );
}

function Progress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  const label = fraction < 1 ? t('reader.code.unlocking', { percent }) : t('reader.code.fetching');
  return (
    <Column style={styles.progress}>
      <Text variant="label" tone="muted" align="center" tabular aria-hidden>
        {label}
      </Text>
      <Meter label={label} fraction={fraction} />
    </Column>
  );
}

export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const loaded = useReader((state) => state.loaded);
  const following = useReader((state) => !!state.copy);
  const codeLost = useReader((state) => state.codeLost);
  const { text, type, progress, error, join, dialog } = useJoining();
  const [typing, setTyping] = useState(false);

  const followLink = useEffectEvent((code: string) => {
    router.setParams({ '#': '' });
    void join(code);
  });
  useEffect(() => {
    if (fragment && loaded) followLink(fragment);
  }, [fragment, loaded]);

  const submit = (): void => void join(text);
  return (
    <Screen
      title={t(following ? 'reader.code.title' : 'reader.appName')}
      onBack={following ? () => goBack(crewPaths.home) : undefined}
      actions={<PreferencesButton />}
      footer={
        progress === null ? (
          <Button label={t('reader.code.open')} onPress={submit} />
        ) : (
          <Progress fraction={progress} />
        )
      }
    >
      {/* With the keyboard open, the welcome would push the field out of view. */}
      {!typing && <Welcome />}
      {codeLost && <Banner tone="warning" message={t('reader.code.lost')} />}
      <TextField
        label={t('reader.code.label')}
        hint={t('reader.code.hint')}
        icon="key-outline"
        large
        value={text}
        error={error}
        readOnly={progress !== null}
        onFocus={() => setTyping(true)}
        onChangeText={type}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
      />
      <Row>
        <Icon name="lock-closed-outline" size={16} />
        <Text variant="small" tone="muted">
          {t('reader.code.privacy')}
        </Text>
      </Row>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: space.sm },
  mark: { width: 96, height: 96, marginBottom: space.sm },
  progress: { minHeight: size.mainButton, justifyContent: 'center' },
});
