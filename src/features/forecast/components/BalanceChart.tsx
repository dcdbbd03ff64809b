import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useMoney } from '@/components/purse';
import { Column, Row, Text } from '@/components/ui';
import type { Forecast } from '@/core/logic/forecast';
import { useFormats } from '@/i18n/LocaleProvider';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { space, usePalette } from '@/theme';

const HEIGHT = 120;
const INSET = 7;
const STROKE = { strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const DASHES = [1, 6];
const SWATCH = { width: 20, height: 6 };

function Plot({ forecast, width }: { forecast: Forecast; width: number }): ReactNode {
  const palette = usePalette();
  const { history, projection } = forecast;
  // Today has two points: the balance now, and what is expected by evening.
  const amounts = [...history, ...projection].map(({ amount }) => amount);
  const now = history.length - 1;
  const low = amounts.findIndex((amount, index) => index > now && amount < 0);
  const top = Math.max(1, ...amounts);
  const bottom = Math.min(0, ...amounts);

  const x = (index: number): number => INSET + (index / (amounts.length - 1)) * (width - 2 * INSET);
  const y = (amount = 0): number =>
    INSET + ((top - amount) / (top - bottom)) * (HEIGHT - 2 * INSET);
  const points = amounts.map((amount, index) => `${x(index)},${y(amount)}`);
  const past = points.slice(0, now + 1).join(' ');
  const dot = (index: number, fill: string): ReactNode => (
    <Circle
      cx={x(index)}
      cy={y(amounts[index])}
      r={5}
      {...{ fill }}
      stroke={palette.card}
      strokeWidth={2}
    />
  );

  function shortfall(): string {
    const [before = 0, after = 0] = amounts.slice(low - 1);
    const crossing = low - 1 + (before > 0 ? before / (before - after) : 0);
    const below = points.slice(before > 0 ? low : low - 1).join(' ');
    return `${x(crossing)},${y(0)} ${below} ${x(amounts.length - 1)},${y(0)}`;
  }

  return (
    <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      {low >= 0 && <Polygon points={shortfall()} fill={palette.danger} fillOpacity={0.16} />}
      <Polygon points={`${x(0)},${y(0)} ${past} ${x(now)},${y(0)}`} fill={palette.accentSoft} />
      <Line x2={width} y1={y(0)} y2={y(0)} stroke={palette.outline} />
      <Polyline points={past} fill="none" stroke={palette.accent} {...STROKE} />
      <Polyline
        points={points.slice(now).join(' ')}
        fill="none"
        stroke={palette.muted}
        strokeDasharray={DASHES}
        {...STROKE}
      />
      {low >= 0 && dot(low, palette.danger)}
      {dot(now, palette.accent)}
    </Svg>
  );
}

function Key({ label, dashed }: { label: string; dashed?: boolean }): ReactNode {
  const palette = usePalette();
  const middle = SWATCH.height / 2;
  return (
    <Row gap="xs">
      <Svg {...SWATCH}>
        <Line
          {...{ x1: middle, x2: SWATCH.width - middle + 1, y1: middle, y2: middle, ...STROKE }}
          stroke={dashed ? palette.muted : palette.accent}
          strokeDasharray={dashed ? DASHES : undefined}
        />
      </Svg>
      <Text variant="tab" tone="muted">
        {label}
      </Text>
    </Row>
  );
}

export function BalanceChart({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { money } = useMoney();
  const { purse } = useOpenPurse().snapshot;
  const [width, setWidth] = useState(0);
  const ends = { start: day(purse.startDate), end: day(purse.endDate) };
  const summary = t('forecast.chart.summary', {
    ...ends,
    first: money(forecast.history[0]?.amount ?? 0),
    now: money(useFigures().balance),
    last: money(forecast.spendable - forecast.stillToSpend),
  });

  return (
    <Column gap="xs" accessible role="img" aria-label={summary} style={styles.chart}>
      <Row wrap>
        <Text variant="tab" tone="muted" style={styles.scale}>
          {money(Math.max(0, ...forecast.history.map(({ amount }) => amount)))}
        </Text>
        <Key label={t('forecast.chart.balance')} />
        <Key label={t('forecast.chart.expected')} dashed />
      </Row>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot forecast={forecast} width={width} />}
      </View>
      <Row spread>
        {Object.entries(ends).map(([key, label]) => (
          <Text key={key} variant="tab" tone="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  scale: { flexGrow: 1 },
  chart: { marginTop: space.sm },
});
