import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeading, Column, Text } from '@/components/ui';
import { Meter } from '@/components/ui/Meter';
import type { ReceiptCount } from '@/core/sharing/push';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import type { ShareStatus } from '@/store/sharing/shareStatus';
import { usePushNow } from '../hooks/usePushNow';
import { isUnderWay, PUSH_STATE_LOOKS } from '../pushStates';

function ReceiptProgress({ sent, total }: ReceiptCount): ReactNode {
  const { t } = useTranslation();
  const words = t('sharing.receipts.progress', { sent, count: total });
  return (
    <Column gap="xs">
      <Meter label={words} fraction={sent / total} />
      <Text variant="small" tone="muted" tabular aria-hidden>
        {words}
      </Text>
    </Column>
  );
}

interface Props {
  status: ShareStatus;
  /** In place of "Push update". */
  action?: ReactNode;
}

export function PushCard({ status: { state, pushedAt, receipts }, action }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { viewer } = useOpenPurse();
  const pushNow = usePushNow();
  const updated = pushedAt
    ? t('sharing.lastUpdated', { time: formats.instant(pushedAt) })
    : t('sharing.neverUpdated');

  return (
    <Card testID="push-card">
      <Column gap="md">
        <CardHeading
          {...PUSH_STATE_LOOKS[state]}
          title={t(`sharing.states.${state}`)}
          detail={updated}
        />
        {state !== 'off' && !isUnderWay(state) && (
          <Text variant="small" role="alert">
            {t(`sharing.remedies.${state}`)}
          </Text>
        )}
        {receipts && <ReceiptProgress {...receipts} />}
        {action || (
          <Button
            kind="secondary"
            compact
            label={t('sharing.pushUpdate')}
            disabled={viewer !== 'keeper'}
            onPress={pushNow}
          />
        )}
      </Column>
    </Card>
  );
}
