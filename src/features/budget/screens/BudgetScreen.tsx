import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PurseTab, useMoney } from '@/components/purse';
import { Banner, Button, Column, Row, Text } from '@/components/ui';
import { rowsLackingQuantity } from '@/core/logic/budgetCover';
import { useOpenPurse } from '@/store/openPurse';
import { RoundOffer } from '../components/RoundOffer';
import { WorksheetSections } from '../components/WorksheetSections';
import { useBudgetSaving } from '../hooks/useBudgetSaving';
import { useWorksheet } from '../hooks/useWorksheet';

export function BudgetScreen(): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { snapshot, paths } = useOpenPurse();
  const sheet = useWorksheet();
  const { submit, busy, unsaved, messages } = useBudgetSaving(sheet);
  const { total, perShare } = sheet.figures;
  // Rates taken over from an earlier purse arrive without their quantities.
  const unsized = snapshot.budget ? rowsLackingQuantity(snapshot, snapshot.budget) : [];
  const rows = unsized.map((category) => t(`terms.category.${category}`)).join(', ');

  const footer = (
    <>
      {messages}
      <Row wrap spread>
        <Column gap="none">
          <Text variant="small" tone={unsaved ? 'warning' : 'muted'}>
            {t(unsaved ? 'budget.unsaved' : 'common.total')}
          </Text>
          <Row>
            <Money testID="budget-total" amount={total} variant="heading" />
          </Row>
          {perShare !== null && (
            <Text testID="budget-per-share" variant="label" tone="accent">
              {t('rounds.aShare', { amount: money(perShare) })}
            </Text>
          )}
        </Column>
        <Button label={t('common.save')} busy={busy} disabled={!submit} onPress={submit} />
      </Row>
    </>
  );

  return (
    <PurseTab title={t('shell.tabs.budget')} footer={footer} wide>
      {snapshot.people.length === 0 && (
        <Banner
          tone="warning"
          icon="people-outline"
          message={t('budget.noCrew')}
          actions={[{ label: t('people.add'), onPress: () => router.navigate(paths.addPeople()) }]}
        />
      )}
      {unsized.length > 0 && <Banner tone="warning" message={t('budget.unfinished', { rows })} />}
      {!busy && <RoundOffer outdated={unsaved} />}
      <Text variant="small" tone="muted">
        {t('budget.intro')}
      </Text>
      <WorksheetSections sheet={sheet} />
    </PurseTab>
  );
}
