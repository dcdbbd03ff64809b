import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Money, useMoney } from '@/components/purse';
import { Button, Card, Column, FigureRow, Icon, Row, Rule, Section, Text } from '@/components/ui';
import { forecastOf, type Forecast } from '@/core/logic/forecast';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { space } from '@/theme';
import { BalanceChart } from './BalanceChart';
import { DayByDay } from './DayByDay';

function Verdict({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { day } = useFormats();
  const today = useToday();
  const { runsLowOn, topUpPerShare, uncollected, spendable, stillToSpend } = forecast;

  function headline(): string {
    if (!runsLowOn) return t('forecast.lasts');
    if (runsLowOn === today) return t('forecast.runsLowToday');
    return t('forecast.runsLow', { day: day(runsLowOn, 'weekday') });
  }

  function advice(): string {
    const owed = money(uncollected);
    if (!runsLowOn) return t('forecast.leftOver', { amount: money(spendable - stillToSpend) });
    if (topUpPerShare === null) return t('forecast.collectIsEnough', { owed });
    const amount = money(topUpPerShare);
    return t(uncollected > 0 ? 'forecast.topUpAndCollect' : 'forecast.topUp', { amount, owed });
  }

  return (
    <Column gap="xs">
      <Row>
        <Icon
          name={runsLowOn ? 'trending-down-outline' : 'checkmark-circle-outline'}
          tone={runsLowOn ? 'warning' : 'accent'}
        />
        <Text variant="strong">{headline()}</Text>
      </Row>
      <Text variant="small" tone="muted">
        {advice()}
      </Text>
    </Column>
  );
}

export function ForecastCard({ onTopUp }: { onTopUp?: (perShare: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { snapshot } = useOpenPurse();
  const today = useToday();
  const [detailed, setDetailed] = useState(false);
  const forecast = useMemo(() => forecastOf(snapshot, today), [snapshot, today]);
  if (!forecast) return null;
  const { topUpPerShare } = forecast;

  return (
    <Section title={t('forecast.title')} testID="forecast">
      <Card>
        <Verdict forecast={forecast} />
        <BalanceChart forecast={forecast} />
        <Rule />
        <FigureRow label={t('forecast.spendable')}>
          <Money testID="spendable" amount={forecast.spendable} />
        </FigureRow>
        <FigureRow label={t('forecast.stillToSpend')}>
          <Money testID="still-to-spend" amount={forecast.stillToSpend} />
        </FigureRow>
        <Row wrap gap="xs" style={styles.actions}>
          {onTopUp && topUpPerShare !== null && (
            <Button
              kind="secondary"
              compact
              label={t('forecast.issueTopUp', { amount: money(topUpPerShare) })}
              onPress={() => onTopUp(topUpPerShare)}
              style={styles.action}
            />
          )}
          <Button
            kind="quiet"
            compact
            label={t('forecast.details.open')}
            onPress={() => setDetailed(true)}
            style={styles.action}
          />
        </Row>
      </Card>
      {detailed && <DayByDay forecast={forecast} onClose={() => setDetailed(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs }, action: { flexGrow: 1 } });
