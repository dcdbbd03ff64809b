import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrection } from '@/components/form';
import { PurseScreen } from '@/components/purse';
import { NoCrew } from '@/features/people/components/NoCrew';
import { IfCorrectable } from '@/features/ledger/components/IfCorrectable';
import { useOpenPurse } from '@/store/openPurse';
import { PaymentBatchForm } from '../components/PaymentBatchForm';
import { PaymentCorrectionForm } from '../components/PaymentCorrectionForm';
import { useLiveRoundId } from '../hooks/useRoundChoices';

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ personId?: string; roundId?: string }>();
  const { people } = useOpenPurse().snapshot;
  const { original } = useCorrection('payment');
  const roundId = useLiveRoundId(params.roundId);

  if (people.length === 0) {
    return (
      <PurseScreen title={t('payments.title')}>
        <NoCrew />
      </PurseScreen>
    );
  }
  const payer = people.find(({ id }) => id === params.personId);
  return (
    <IfCorrectable kind="payment">
      {original ? (
        <PaymentCorrectionForm original={original} />
      ) : (
        <PaymentBatchForm {...{ payer, roundId }} />
      )}
    </IfCorrectable>
  );
}
