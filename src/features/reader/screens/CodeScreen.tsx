import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { Banner, Button, Column, Icon, Row, Screen, Text, TextField } from '@/components/ui';
import { PreferencesButton } from '@/features/settings/components/PreferencesLinks';
import { goBack } from '@/navigation/goBack';
import { space } from '@/theme';
import { crewPaths } from '../crewPaths';
import { useEntrance } from '../entrance';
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

/** On its own, so that progress does not draw the whole screen again and slow the work down. */
function OpenButton(props: { progress: StoreApi<number | null>; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const fraction = useStore(props.progress);
  if (fraction === null) return <Button label={t('reader.code.open')} onPress={props.onPress} />;

  const percent = Math.round(fraction * 100);
  const label = fraction < 1 ? t('reader.code.unlocking', { percent }) : t('reader.code.fetching');
  return <Button label={label} busy />;
}

export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  // The router itself is not ready yet when this is the first screen.
  const screen = useNavigation<{ setParams(params: object): void }>();
  const loaded = useEntrance((state) => state.loaded);
  const following = useEntrance((state) => !!state.copy);
  const codeLost = useEntrance((state) => state.codeLost);
  const { text, type, progress, error, join, dialog } = useJoining();
  const busy = useStore(progress, (fraction) => fraction !== null);
  const [typing, setTyping] = useState(false);

  const enter = useEntrance((state) => state.enter);
  // While the code is being typed. Opening the purse tries again, and says so if it fails.
  useEffect(() => void enter().catch(() => undefined), [enter]);

  const followLink = useEffectEvent((code: string) => {
    screen.setParams({ '#': '' });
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
      footer={<OpenButton progress={progress} onPress={submit} />}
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
        readOnly={busy}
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
});
