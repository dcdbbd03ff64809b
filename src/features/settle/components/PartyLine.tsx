import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/components/purse';
import { Button, Column, Row, Text } from '@/components/ui';
import { sumBy } from '@/core/logic/arithmetic';
import type { RefundPlan } from '@/core/logic/refunds';
import { hasOpenLine, type Party } from '@/core/logic/settling';
import { space } from '@/theme';
import { PartyRow, useSettledSoFar } from './PartyRow';

function RefundNote({ refund }: { refund: RefundPlan }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { fromCash, fromElectronic, funded } = refund;
  const source = fromElectronic === 0 ? 'fromCash' : fromCash === 0 ? 'fromElectronic' : 'fromBoth';
  return (
    <>
      <Text variant="small" tone="muted" testID="split">
        {t(`settle.line.${source}`, { cash: money(fromCash), electronic: money(fromElectronic) })}
      </Text>
      {!funded && (
        <Text variant="small" tone="warning">
          {t('settle.line.unfunded')}
        </Text>
      )}
    </>
  );
}

interface Props {
  party: Party;
  onOpen?: () => void;
  onMarkPaid(): void;
  testID: string;
}

export function PartyLine({ party, onOpen, onMarkPaid, testID }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const soFar = useSettledSoFar(party);
  const cost = sumBy(party.members, (line) => line.cost);
  return (
    <View testID={testID}>
      <PartyRow party={party} onPress={onOpen} />
      {hasOpenLine(party) && (
        <Row wrap style={styles.action}>
          <Column gap="none" style={styles.notes}>
            {soFar && <Text variant="small">{soFar}</Text>}
            {!soFar && party.remaining < 0 && (
              <Text variant="small" tone="muted">
                {t('settle.line.basis', {
                  putIn: money(cost + party.remaining),
                  cost: money(cost),
                })}
              </Text>
            )}
            {party.refund && <RefundNote refund={party.refund} />}
          </Column>
          <Button
            kind="secondary"
            compact
            label={t('settle.markPaid')}
            aria-label={t('settle.markPaidFor', { name: party.name })}
            onPress={onMarkPaid}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingBottom: space.sm + space.xs,
  },
  notes: { flexGrow: 1, flexBasis: '40%' },
});
