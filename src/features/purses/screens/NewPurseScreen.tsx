import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormFooter } from '@/components/form';
import { Screen } from '@/components/ui';
import { addDays } from '@/core/logic/days';
import { CURRENCIES } from '@/core/models/currency';
import { emptySnapshot } from '@/core/models/snapshot';
import { goBack } from '@/navigation/goBack';
import { keeperPaths } from '@/navigation/paths';
import { useDevice, useNewId, useToday } from '@/store/deviceContext';
import { usePurses } from '@/store/keeperContext';
import { PurseFields } from '../components/PurseFields';
import { usePurseDetailsForm } from '../hooks/usePurseDetailsForm';

const USUAL_NIGHTS = 7;

export function NewPurseScreen(): ReactNode {
  const { t } = useTranslation();
  const { now, localCurrency } = useDevice();
  const putPurse = usePurses((state) => state.putPurse);
  const id = useNewId();
  const today = useToday();
  const form = usePurseDetailsForm({
    name: '',
    currency: CURRENCIES.get(localCurrency ?? '')?.code ?? 'EUR',
    startDate: today,
    endDate: addDays(today, USUAL_NIGHTS),
  });
  const footer = useFormFooter({
    form,
    saveLabel: t('purses.create'),
    onSave: (details) =>
      putPurse(emptySnapshot({ id, ...details, createdAt: now().toISOString() })),
    onSaved: () => router.replace(keeperPaths(id).home),
  });

  return (
    <Screen title={t('purses.new')} onBack={() => goBack('/')} footer={footer}>
      <PurseFields control={form.control} autoFocus />
    </Screen>
  );
}
