import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS, PurseScreen } from '@/components/purse';
import { EmptyState } from '@/components/ui';
import { figuresOf } from '@/core/logic/figures';
import { findEntryOf } from '@/core/logic/ledger';
import { hasOpenLine, householdParties, partyOf, type Party } from '@/core/logic/settling';
import type { Snapshot } from '@/core/models/snapshot';
import { IfCorrectable } from '@/features/ledger/components/IfCorrectable';
import { useOpenPurse } from '@/store/openPurse';
import { SettlementForm } from '../components/SettlementForm';

type Params = { personId?: string; householdOf?: string; corrects?: string };

function findParty(snapshot: Snapshot, params: Params): Party | undefined {
  const original = findEntryOf(snapshot, 'settlement', params.corrects);
  const id = original?.personId ?? params.householdOf ?? params.personId;
  const parties =
    params.householdOf && !original
      ? householdParties(snapshot)
      : figuresOf(snapshot).people.map(partyOf);
  const party = parties.find(({ members }) => members.some(({ person }) => person.id === id));
  return party && (original || hasOpenLine(party)) ? party : undefined;
}

export function SettlementScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  // Saving closes the line, which must not take the form away before it has left the screen.
  const [opened] = useState(snapshot);
  const party = findParty(opened, useLocalSearchParams<Params>());

  if (party) {
    return (
      <IfCorrectable kind="settlement">
        <SettlementForm key={party.name} party={party} figures={figuresOf(opened)} />
      </IfCorrectable>
    );
  }
  return (
    <PurseScreen title={t('settle.markPaid')}>
      <EmptyState
        icon={KIND_ICONS.settlement}
        tone="muted"
        title={t('settle.form.nothing.title')}
        message={t('settle.form.nothing.message')}
        action={{
          label: t('settle.form.nothing.action'),
          onPress: () => router.dismissTo(paths.settle()),
        }}
      />
    </PurseScreen>
  );
}
