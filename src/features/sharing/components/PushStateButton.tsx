import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { usePushNow } from '../hooks/usePushNow';
import { useShareStatus } from '../hooks/useShareStatus';
import { isUnderWay, PUSH_STATE_LOOKS } from '../pushStates';

/** In every purse screen's header. A tap pushes or, where a push cannot help, opens Share. */
export function PushStateButton(): ReactNode {
  const { t } = useTranslation();
  const { viewer, paths } = useOpenPurse();
  const status = useShareStatus();
  const pushNow = usePushNow();
  if (!status) return null;

  const pushes = viewer === 'keeper' && isUnderWay(status.state);
  const state = t(`sharing.states.${status.state}`);
  return (
    <IconButton
      {...PUSH_STATE_LOOKS[status.state]}
      label={t(pushes ? 'sharing.header.push' : 'sharing.header.open', { state })}
      onPress={pushes ? pushNow : () => router.navigate(paths.share())}
    />
  );
}
