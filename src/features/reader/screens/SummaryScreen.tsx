import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold, PurseTab } from '@/components/purse';
import { Column, SideBySide } from '@/components/ui';
import { ForecastCard } from '@/features/forecast/components/ForecastCard';
import { BalanceCard } from '@/features/home/components/BalanceCard';
import { CategoryBars } from '@/features/home/components/CategoryBars';
import { WhoOwes } from '@/features/home/components/WhoOwes';

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PurseTab title={t('reader.tabs.summary')} wide>
      <SideBySide>
        <Column gap="lg">
          <BalanceCard />
          <WhoOwes />
        </Column>
        <Column gap="lg">
          <BelowTheFold>
            <ForecastCard />
            <CategoryBars />
          </BelowTheFold>
        </Column>
      </SideBySide>
    </PurseTab>
  );
}
