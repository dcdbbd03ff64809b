import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components/ui';
import { Meter } from '@/components/ui/Meter';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  const done = t('backup.percentDone', { percent: Math.floor(fraction * 100) });
  return (
    <Column testID="progress">
      <Row wrap spread>
        <Text variant="strong" aria-live="polite">
          {label}
        </Text>
        <Text variant="small" tone="muted" tabular aria-hidden>
          {done}
        </Text>
      </Row>
      <Meter label={done} fraction={fraction} />
    </Column>
  );
}
