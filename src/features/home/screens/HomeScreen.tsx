import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS, Money, PurseTab } from '@/components/purse';
import { Button, Card, FigureRow, Text } from '@/components/ui';
import { POCKETS } from '@/core/logic/effects';
import { useFigures, useOpenPurse } from '@/store/openPurse';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const figures = useFigures();
  return (
    <PurseTab title={snapshot.purse.name} addsExpenses>
      <Card>
        <Text variant="label" tone="muted" align="center">
          {t('home.inThePurse')}
        </Text>
        <Money testID="balance" amount={figures.balance} variant="figure" align="center" />
        {POCKETS.map((pocket) => (
          <FigureRow key={pocket} label={t(`terms.pocket.${pocket}`)}>
            <Money testID={pocket} amount={figures[pocket]} />
          </FigureRow>
        ))}
      </Card>
      <Button
        kind="secondary"
        icon={KIND_ICONS.transfer}
        label={t('cash.move.title')}
        onPress={() => router.navigate(paths.moveMoney())}
      />
    </PurseTab>
  );
}
