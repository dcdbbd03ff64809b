import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormReason, PurseForm, useFieldRules, useSchemaForm } from '@/components/form';
import { useMoney } from '@/components/purse';
import { Banner, ListCard } from '@/components/ui';
import { strikeEntry } from '@/core/actions/mistakes';
import { findEntry, strikesOf } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import { goBack } from '@/navigation/goBack';
import { useFigures, useOpenPurse } from '@/store/openPurse';
import { EntryRow } from '../components/EntryRow';
import { DeadEnd } from '../components/DeadEnd';
import { useKeepReimbursementQuestion } from '../hooks/useKeepReimbursementQuestion';

function StrikeForm({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const { money } = useMoney();
  const moneyBack = useFigures().followUps.get(entry.id)?.moneyBack ?? 0;
  const question = useKeepReimbursementQuestion();
  const form = useSchemaForm(z.object({ reason: useFieldRules().reason }), { reason: '' });

  // Judged once, because this form's own save strikes the entry while it is still showing.
  const [struckBefore] = useState(strikesOf(snapshot).has(entry.id));
  if (struckBefore) return <DeadEnd cause="struck" />;

  return (
    <PurseForm
      title={t('ledger.strike.title')}
      form={form}
      saveLabel={t('ledger.strike.confirm')}
      saveKind="danger"
      confirmation={t('ledger.strike.done')}
      onSave={async ({ reason }, perform) => {
        const keepReimbursements = await question.ask(entry);
        if (keepReimbursements === null) return null;
        return perform(strikeEntry({ entryId: entry.id, reason, keepReimbursements }));
      }}
      onSaved={() => goBack(paths.ledger())}
    >
      <ListCard>
        <EntryRow entry={entry} dated />
      </ListCard>
      <FormReason control={form.control} name="reason" />
      {moneyBack > 0 && (
        <Banner
          tone="warning"
          message={t('ledger.strike.moneyBack', { amount: money(moneyBack) })}
        />
      )}
      {entry.kind === 'round' && <Banner message={t('ledger.strike.round')} />}
      <Banner message={t('ledger.strike.final')} />
      {question.dialog}
    </PurseForm>
  );
}

export function StrikeScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = findEntry(useOpenPurse().snapshot, entryId);
  return entry ? <StrikeForm key={entry.id} entry={entry} /> : <DeadEnd cause="missing" />;
}
