import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_ICONS } from '@/components/purse';
import { Button, Row, type IconName } from '@/components/ui';
import { netCostOf } from '@/core/logic/entryLinks';
import { unpaidOf } from '@/core/logic/tally';
import type { Entry } from '@/core/models/entry';
import { useFigures, useOpenPurse } from '@/store/openPurse';

const ICONS = {
  correct: 'create-outline',
  reimburse: KIND_ICONS.reimbursement,
  moneyBack: KIND_ICONS.moneyBack,
  send: 'paper-plane-outline',
  strike: 'close-circle-outline',
} satisfies Record<string, IconName>;

function Action({ name, to }: { name: keyof typeof ICONS; to: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      kind={name === 'strike' ? 'danger' : 'secondary'}
      icon={ICONS[name]}
      label={t(`ledger.actions.${name}`)}
      onPress={() => router.navigate(to)}
      style={styles.action}
    />
  );
}

export function EntryActions({ entry }: { entry: Entry }): ReactNode {
  const { snapshot, paths } = useOpenPurse();
  const { followUps } = useFigures();
  const { id } = entry;
  return (
    <Row wrap>
      <Action name="correct" to={paths.correct(entry)} />
      {entry.kind === 'expense' && (
        <>
          {unpaidOf(entry, followUps) > 0 && <Action name="reimburse" to={paths.reimburse(id)} />}
          {netCostOf(snapshot, entry) > 0 && <Action name="moneyBack" to={paths.moneyBack(id)} />}
          <Action name="send" to={paths.send(id)} />
        </>
      )}
      <Action name="strike" to={paths.strike(id)} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '48.5%' } });
