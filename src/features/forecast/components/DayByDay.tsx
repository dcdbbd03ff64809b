import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money } from '@/components/purse';
import { Button, Card, FigureRow, Section, Sheet, Text } from '@/components/ui';
import type { Forecast } from '@/core/logic/forecast';
import { useFormats } from '@/i18n/LocaleProvider';

const DAYS_EACH_WAY = 31;

interface Props {
  forecast: Forecast;
  onClose(): void;
}

/** The chart as a table, and how it was worked out. */
export function DayByDay({ forecast, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const tables = [
    { title: t('forecast.details.history'), days: forecast.history.slice(-DAYS_EACH_WAY) },
    { title: t('forecast.details.projection'), days: forecast.projection.slice(0, DAYS_EACH_WAY) },
  ];
  return (
    <Sheet title={t('forecast.details.open')} onClose={onClose}>
      {tables.map(({ title, days }) => (
        <Section key={title} title={title}>
          <Card>
            {days.map(({ day, amount }) => (
              <FigureRow key={day} label={formats.day(day, 'weekday')}>
                <Money amount={amount} tone={amount < 0 ? 'danger' : 'plain'} />
              </FigureRow>
            ))}
          </Card>
        </Section>
      ))}
      {(['spendable', 'method'] as const).map((note) => (
        <Text key={note} variant="small" tone="muted">
          {t(`forecast.details.${note}`)}
        </Text>
      ))}
      <Button kind="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
