import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@/components/ui';
import { useShareStatus } from '../hooks/useShareStatus';
import { isHeldUp, PUSH_STATE_LOOKS } from '../pushStates';

/** For the top of Home, since the card that says more may lie below the fold. */
export function PushHoldup(): ReactNode {
  const { t } = useTranslation();
  const state = useShareStatus()?.state;
  if (!state || !isHeldUp(state)) return null;

  return (
    <Row testID="push-holdup">
      <Badge {...PUSH_STATE_LOOKS[state]} label={t(`sharing.states.${state}`)} />
    </Row>
  );
}
