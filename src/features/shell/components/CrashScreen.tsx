import { router, type ErrorBoundaryProps } from 'expo-router';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseChromeContext } from '@/components/purse/purseChrome';
import { Button, EmptyState, Screen, type ButtonProps } from '@/components/ui';
import { useDevice } from '@/store/deviceContext';

interface Props extends ErrorBoundaryProps {
  message: string;
  /** Leads to a screen that does not show the purse, in case the purse is the cause. */
  wayOut?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Takes the place of a screen that threw. The purse's menu stays, so a backup can still be made. */
export function CrashScreen({ error, retry, message, wayOut }: Props): ReactNode {
  const { t } = useTranslation();
  const { crashReports } = useDevice();
  const { actions } = use(PurseChromeContext);
  useEffect(() => crashReports.report(error), [crashReports, error]);

  return (
    <Screen
      title={t('shell.crash.screen')}
      onBack={router.canGoBack() ? router.back : undefined}
      actions={actions}
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={() => void retry()} />
          {wayOut && <Button kind="secondary" {...wayOut} />}
        </>
      }
    >
      <EmptyState
        icon="help-buoy-outline"
        tone="warning"
        title={t('shell.crash.title')}
        message={message}
      />
    </Screen>
  );
}
