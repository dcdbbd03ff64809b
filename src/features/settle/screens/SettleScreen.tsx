import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS, PurseTab } from '@/components/purse';
import { Card, Column, EmptyState, ListCard, Section, SideBySide, Text } from '@/components/ui';
import { partyOf, settlementSheetOf } from '@/core/logic/settling';
import { useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { CountOffer } from '../components/CountOffer';
import { PartyLine } from '../components/PartyLine';
import { SettlementSum } from '../components/SettlementSum';

const GROUPS = ['debtors', 'creditors', 'square'] as const;

function Outcome({ of }: { of: 'noCrew' | 'untouched' | 'allSettled' }): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const next = { noCrew: paths.addPeople, untouched: paths.payments, allSettled: paths.export }[of];
  return (
    <EmptyState
      icon={of === 'allSettled' ? KIND_ICONS.settlement : 'people-outline'}
      title={t(`settle.${of}.title`)}
      message={t(`settle.${of}.message`)}
      action={{ label: t(`settle.${of}.action`), onPress: () => router.navigate(next()) }}
    />
  );
}

export function SettleScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const sheet = settlementSheetOf(snapshot);
  const underWay = useToday() < snapshot.purse.endDate;

  if (sheet.state === 'untouched') {
    return (
      <PurseTab title={t('settle.title')} wide>
        <Outcome of={snapshot.people.length === 0 ? 'noCrew' : 'untouched'} />
      </PurseTab>
    );
  }

  const people = GROUPS.filter((group) => sheet[group].length > 0).map((group) => (
    <Section key={group} title={t(`settle.groups.${group}`)}>
      {sheet[group].some(({ refund }) => refund?.funded === false) && (
        <Text variant="small" tone="muted">
          {t('settle.waiting')}
        </Text>
      )}
      <ListCard>
        {sheet[group].map((line) => (
          <PartyLine
            key={line.person.id}
            testID="settle-line"
            party={partyOf(line)}
            onOpen={() => router.navigate(paths.statement(line.person.id))}
            onMarkPaid={() => router.navigate(paths.settlement(line.person.id))}
          />
        ))}
      </ListCard>
    </Section>
  ));

  const households = sheet.households.length > 0 && (
    <Section title={t('settle.household.title')}>
      <ListCard>
        {sheet.households.map((party) => (
          <PartyLine
            key={party.name}
            testID="household-line"
            party={party}
            onMarkPaid={() =>
              router.navigate(paths.householdSettlement(party.members[0]?.person.id ?? ''))
            }
          />
        ))}
      </ListCard>
    </Section>
  );

  return (
    <PurseTab title={t('settle.title')} wide>
      <CountOffer />
      {underWay && sheet.state === 'open' && (
        <Text variant="small" tone="muted">
          {t('settle.underWay')}
        </Text>
      )}
      {sheet.state === 'settled' && (
        <Card>
          <Outcome of="allSettled" />
        </Card>
      )}
      <SideBySide>
        <Column gap="lg">{people}</Column>
        <Column gap="lg">
          {households}
          <SettlementSum />
        </Column>
      </SideBySide>
    </PurseTab>
  );
}
