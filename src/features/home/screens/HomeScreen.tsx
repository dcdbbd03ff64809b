import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { BelowTheFold, PurseTab } from '@/components/purse';
import { Column, SideBySide } from '@/components/ui';
import { BackupReminder } from '@/features/backup/components/BackupReminder';
import { ForecastCard } from '@/features/forecast/components/ForecastCard';
import { HeldNotice } from '@/features/inbound/components/HeldNotice';
import { CrewUpdateCard } from '@/features/sharing/components/CrewUpdateCard';
import { PushHoldup } from '@/features/sharing/components/PushHoldup';
import { useOpenPurse } from '@/store/openPurse';
import { BalanceCard } from '../components/BalanceCard';
import { CategoryBars } from '../components/CategoryBars';
import { NextSteps } from '../components/NextSteps';
import { PendingInbound, PocketWarnings } from '../components/Notices';
import { Shortcuts } from '../components/Shortcuts';
import { WhoOwes } from '../components/WhoOwes';

// The router draws its first tab again on the way back to it.
export const HomeScreen = memo(function HomeScreen(): ReactNode {
  const { snapshot, paths, viewer } = useOpenPurse();
  return (
    <PurseTab title={snapshot.purse.name} addsExpenses wide>
      <PushHoldup />
      <SideBySide>
        <Column gap="lg">
          <BalanceCard />
          {snapshot.people.length > 0 && <Shortcuts />}
          <PocketWarnings />
          <PendingInbound />
          {viewer === 'keeper' && <HeldNotice />}
          <WhoOwes onPick={(personId) => router.navigate(paths.payments({ personId }))} />
          {snapshot.people.length > 0 && <CrewUpdateCard />}
        </Column>
        <Column gap="lg">
          <NextSteps />
          <BelowTheFold>
            <ForecastCard onTopUp={(perShare) => router.navigate(paths.round({ perShare }))} />
            <CategoryBars />
          </BelowTheFold>
        </Column>
      </SideBySide>
      <BackupReminder />
    </PurseTab>
  );
});
