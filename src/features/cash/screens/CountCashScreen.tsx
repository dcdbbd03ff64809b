import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  FormAmount,
  FormDate,
  FormReason,
  PurseForm,
  useCorrection,
  useFieldRules,
  useSchemaForm,
} from '@/components/form';
import { Money, useMoney } from '@/components/purse';
import { Card, FigureRow, Text } from '@/components/ui';
import { expectedCash } from '@/core/logic/cashCounts';
import type { Day } from '@/core/models/primitives';
import { IfCorrectable } from '@/features/ledger/components/IfCorrectable';
import { useNewId, useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { CountResult, resultOf } from '../components/CountResult';
import { PastCounts } from '../components/PastCounts';

function CountCashForm(): ReactNode {
  const { t } = useTranslation();
  const { currency, money, typed } = useMoney();
  const { snapshot } = useOpenPurse();
  const rules = useFieldRules();
  const id = useNewId();
  const today = useToday();
  const { original, reasonRule, recordOrCorrect } = useCorrection('cashCount');

  const countedRule = rules.amount({ currency, allowZero: true });
  const form = useSchemaForm(
    z.object({ counted: countedRule, date: rules.day, reason: reasonRule }),
    { counted: typed(original?.counted), date: original?.date ?? today, reason: '' },
  );
  const { control } = form;

  // A corrected count is still held against the books as they stood when it was made.
  const expectedOn = (day: Day): number =>
    day === original?.date ? original.expected : expectedCash(snapshot, day, today);
  const [typedCount, typedDate] = useWatch({ control, name: ['counted', 'date'] });
  const expected = expectedOn(typedDate || today);
  const counted = countedRule.safeParse(typedCount).data;
  const difference = (counted ?? expected) - expected;

  return (
    <PurseForm
      title={t(original ? 'common.correction.title' : 'cash.count.title')}
      form={form}
      saveLabel={original ? undefined : t('cash.count.save')}
      confirmation={t(`cash.count.saved.${resultOf(difference)}`, {
        amount: money(Math.abs(difference)),
      })}
      onSave={({ reason, ...count }, perform) =>
        perform(
          recordOrCorrect(
            { id, kind: 'cashCount', expected: expectedOn(count.date), ...count },
            reason,
          ),
        )
      }
    >
      <FormAmount
        control={control}
        name="counted"
        label={t('cash.count.counted')}
        hint={t('cash.count.hint')}
        large
        autoFocus
      />
      <Card>
        <FigureRow label={t('cash.count.expected')}>
          <Money testID="expected" amount={expected} />
        </FigureRow>
        {counted !== undefined && (
          <FigureRow label={t('cash.count.difference')} testID="difference">
            <CountResult difference={difference} />
          </FigureRow>
        )}
        <Text variant="small" tone="muted">
          {t('cash.count.changesNothing')}
        </Text>
      </Card>
      <FormDate control={control} name="date" label={t('common.date')} />
      {original ? <FormReason control={control} name="reason" /> : <PastCounts />}
    </PurseForm>
  );
}

export function CountCashScreen(): ReactNode {
  return (
    <IfCorrectable kind="cashCount">
      <CountCashForm />
    </IfCorrectable>
  );
}
