import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FormChoice } from '@/components/form';
import { TextField } from '@/components/ui';
import type { RatedCategory } from '@/core/models/category';
import { useFormats } from '@/i18n/LocaleProvider';
import { Cell, Pair, WorksheetRow, type RowProps } from './WorksheetRow';

// On a narrower phone, the currency's code would crowd out the rate's digits.
const ROOM_FOR_CODE = 360;

interface Measure {
  unit: 'meal' | 'hour' | 'night' | 'day' | 'item';
  sizedBy?: 'mealsAboard' | 'ashore' | 'mooring';
}

const MEAL_ABOARD: Measure = { unit: 'meal', sizedBy: 'mealsAboard' };
const MEASURES: Record<RatedCategory, Measure> = {
  breakfast: MEAL_ABOARD,
  lunch: MEAL_ABOARD,
  dinner: MEAL_ABOARD,
  ashore: { unit: 'meal', sizedBy: 'ashore' },
  fuel: { unit: 'hour' },
  mooring: { unit: 'night', sizedBy: 'mooring' },
  dockage: { unit: 'night' },
  waterIce: { unit: 'day' },
  fees: { unit: 'item' },
};

function EngineHoursSource(row: RowProps): ReactNode {
  const { t } = useTranslation();
  const { form, typed } = row.sheet;
  return (
    <>
      <FormChoice
        control={form.control}
        name="fuelFrom"
        label={t('budget.fuel.from')}
        hideLabel
        choices={(['hours', 'meter'] as const).map((value) => ({
          value,
          label: t(`budget.fuel.${value}`),
        }))}
      />
      {typed.fuelFrom === 'meter' && (
        <Pair>
          <Cell {...row} name="meterStart" label={t('budget.fuel.meterStart')} />
          <Cell {...row} name="meterEnd" label={t('budget.fuel.meterEnd')} />
        </Pair>
      )}
    </>
  );
}

/** A quantity times a rate. The voyage suggests quantities; nothing ever suggests a rate. */
export function RatedRow(row: RowProps<RatedCategory>): ReactNode {
  const { t } = useTranslation();
  const { decimal } = useFormats();
  const { sheet, category } = row;
  const { unit, sizedBy } = MEASURES[category];
  const label = t(`budget.quantity.${unit}`);
  const sized = sheet.fromVoyage[category];
  const quantity = sized === null ? '' : decimal(sized);
  const overridden = quantity !== '' && sheet.typed[`${category}Quantity`] !== '';
  const origin = sizedBy && t(`budget.sizedBy.${sizedBy}`);
  const narrow = useWindowDimensions().width < ROOM_FOR_CODE;
  const isFuel = category === 'fuel';

  return (
    <WorksheetRow {...row}>
      {isFuel && <EngineHoursSource {...row} />}
      <Pair>
        {isFuel && sheet.typed.fuelFrom === 'meter' ? (
          <TextField label={label} value={quantity} hint={t('budget.sizedBy.meter')} readOnly />
        ) : (
          <Cell
            {...row}
            name={`${category}Quantity`}
            label={label}
            placeholder={quantity}
            hint={overridden ? t('budget.fromVoyage', { quantity }) : origin}
          />
        )}
        <Cell
          {...row}
          name={`${category}Rate`}
          label={t(`budget.rate.${unit}`)}
          money
          {...(narrow && { prefix: undefined })}
        />
      </Pair>
    </WorksheetRow>
  );
}
