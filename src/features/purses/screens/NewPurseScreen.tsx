import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '@/components/form';
import { Screen } from '@/components/ui';
import { addDays } from '@/core/logic/days';
import { startFrom } from '@/core/logic/nextVoyage';
import { CURRENCIES } from '@/core/models/currency';
import type { Purse, PurseDetails } from '@/core/models/purse';
import { emptySnapshot } from '@/core/models/snapshot';
import type { Result } from '@/core/result';
import { goBack } from '@/navigation/goBack';
import { keeperPaths } from '@/navigation/paths';
import { useDevice, useNewId, useToday } from '@/store/deviceContext';
import { usePurses } from '@/store/keeperContext';
import { PurseFields } from '../components/PurseFields';
import { StartFromField } from '../components/StartFromField';
import { usePurseDetailsForm } from '../hooks/usePurseDetailsForm';

const USUAL_NIGHTS = 7;

export function NewPurseScreen(): ReactNode {
  const { t } = useTranslation();
  const { now, newId, localCurrency } = useDevice();
  const putPurse = usePurses((state) => state.putPurse);
  const readPurse = usePurses((state) => state.readPurse);
  const id = useNewId();
  const today = useToday();
  const form = usePurseDetailsForm({
    name: '',
    currency: CURRENCIES.get(localCurrency ?? '')?.code ?? 'EUR',
    startDate: today,
    endDate: addDays(today, USUAL_NIGHTS),
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [earlier, setEarlier] = useState<Purse | null>(null);

  function chooseEarlier(purse: Purse | null): void {
    setEarlier(purse);
    // A currency that the user has picked stands.
    if (purse && !form.getFieldState('currency').isDirty) form.setValue('currency', purse.currency);
  }

  async function create(details: PurseDetails): Promise<Result> {
    const purse = { id, ...details, createdAt: now().toISOString() };
    if (!earlier) return putPurse(emptySnapshot(purse));
    const source = await readPurse(earlier.id);
    return source.ok ? putPurse(startFrom(source.value, purse, newId)) : source;
  }

  const footer = (
    <FormFooter
      form={form}
      saveLabel={t('purses.create')}
      onSave={create}
      onSaved={() => router.replace(keeperPaths(id).home)}
    />
  );

  return (
    <Screen title={t('purses.new')} onBack={() => goBack('/')} footer={footer}>
      <PurseFields control={form.control} autoFocus />
      <StartFromField value={earlier} onChange={chooseEarlier} currency={currency} />
    </Screen>
  );
}
