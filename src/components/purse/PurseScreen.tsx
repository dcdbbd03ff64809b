import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingAdd, Screen, type ScreenProps } from '@/components/ui';
import { goBack } from '@/navigation/goBack';
import { useOpenPurse } from '@/store/openPurse';
import { useIsWide } from '@/theme';
import { PurseChromeContext } from './purseChrome';

type Props = Omit<ScreenProps, 'actions' | 'notice'>;

export function PurseScreen(props: Props): ReactNode {
  const { actions, notice } = use(PurseChromeContext);
  const { paths } = useOpenPurse();
  return <Screen onBack={() => goBack(paths.home)} {...props} {...{ actions, notice }} />;
}

/** One of a purse's tabs. `addsExpenses` gives it the floating "+" where expenses can be added. */
export function PurseTab({
  addsExpenses,
  ...props
}: Props & { addsExpenses?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { exit, refreshControl } = use(PurseChromeContext);
  const { paths, viewer } = useOpenPurse();
  const wide = useIsWide();
  const floating = addsExpenses && viewer !== 'crew' && (
    <FloatingAdd label={t('shell.addExpense')} onPress={() => router.navigate(paths.expense())} />
  );
  return (
    <PurseScreen
      onBack={exit?.go}
      backLabel={exit?.label}
      edges={['top', 'right', wide ? 'bottom' : 'left']}
      {...{ floating, refreshControl }}
      {...props}
    />
  );
}
