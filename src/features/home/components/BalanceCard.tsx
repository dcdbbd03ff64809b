import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, MONEY_ICONS, useMoney } from '@/components/purse';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { countDays } from '@/core/logic/days';
import { POCKETS } from '@/core/logic/effects';
import { spendableOf } from '@/core/logic/spendable';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/store/deviceContext';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { corner, space, themedStyles } from '@/theme';

// A longer amount would break across two lines on a small phone.
const LONGEST_BIG_FIGURE = 13;

const toneOf = (amount: number): 'danger' | 'plain' => (amount < 0 ? 'danger' : 'plain');

export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { snapshot } = useOpenPurse();
  const { startDate, endDate } = snapshot.purse;
  const figures = useFigures();
  const { money } = useMoney();
  const { dayRange } = useFormats();
  const today = useToday();
  const spendable = spendableOf(snapshot);
  const when =
    startDate <= today && today <= endDate
      ? t('home.dayOf', { day: countDays(startDate, today), days: countDays(startDate, endDate) })
      : dayRange(startDate, endDate);

  return (
    <Card>
      <Row wrap spread>
        <Text variant="label" tone="muted" role="heading" aria-level={2}>
          {t('home.inThePurse')}
        </Text>
        <Text variant="small" tone="muted">
          {when}
        </Text>
      </Row>
      <Column gap="none" align="start" style={styles.total}>
        <Money
          testID="balance"
          amount={figures.balance}
          variant={money(figures.balance).length > LONGEST_BIG_FIGURE ? 'title' : 'figure'}
          tone={toneOf(figures.balance)}
          tabular={false}
        />
        {spendable !== figures.balance && (
          <Text variant="small" tone="muted">
            {t('home.spendable', { amount: money(spendable) })}
          </Text>
        )}
      </Column>
      <Row wrap align="stretch">
        {POCKETS.map((pocket) => (
          <Column key={pocket} gap="xs" align="start" style={styles.pocket}>
            <Row gap="xs">
              <Icon name={MONEY_ICONS[pocket]} tone="accent" size={18} />
              <Text variant="small" tone="muted">
                {t(`terms.pocket.${pocket}`)}
              </Text>
            </Row>
            <Money testID={pocket} amount={figures[pocket]} tone={toneOf(figures[pocket])} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  total: { marginBottom: space.xs },
  pocket: {
    flexGrow: 1,
    minWidth: '46%',
    maxWidth: '100%',
    padding: space.sm + space.xs,
    borderRadius: corner.input,
    backgroundColor: palette.page,
  },
}));
