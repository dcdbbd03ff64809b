import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form';
import { BelowTheFold, useMoney } from '@/components/purse';
import { ListCard, Section, SideBySide } from '@/components/ui';
import { MEALS_ABOARD, RATED_CATEGORIES, type RatedCategory } from '@/core/models/category';
import type { LiveWorksheet } from '../hooks/useWorksheet';
import { RatedRow } from './RatedRow';
import { Cell, Inset, WorksheetRow, type RowProps } from './WorksheetRow';

const MEALS: RatedCategory[] = [...MEALS_ABOARD, 'ashore'];
const BOAT = RATED_CATEGORIES.filter((category) => !MEALS.includes(category));

function Percentage(row: RowProps<'tip' | 'contingency'>): ReactNode {
  const { t } = useTranslation();
  const amount = useMoney().money(row.sheet.figures.subtotal);
  return (
    <Cell
      {...row}
      name={`${row.category}Percent`}
      label={t('budget.tip.percent')}
      hint={t('budget.percentOf', { amount })}
      suffix="%"
    />
  );
}

function TipRow({ sheet }: { sheet: LiveWorksheet }): ReactNode {
  const { t } = useTranslation();
  const row = { sheet, category: 'tip' as const };
  return (
    <WorksheetRow {...row}>
      <FormChoice
        control={sheet.form.control}
        name="tipAs"
        label={t('budget.tip.as')}
        hideLabel
        choices={(['percent', 'amount'] as const).map((value) => ({
          value,
          label: t(`budget.tip.${value}`),
        }))}
      />
      {sheet.typed.tipAs === 'percent' ? (
        <Percentage {...row} />
      ) : (
        <Cell {...row} name="tipRate" label={t('budget.tip.amount')} money />
      )}
    </WorksheetRow>
  );
}

export function WorksheetSections({ sheet }: { sheet: LiveWorksheet }): ReactNode {
  const { t } = useTranslation();
  const rowsOf = (categories: RatedCategory[]): ReactNode =>
    categories.map((category) => <RatedRow key={category} {...{ sheet, category }} />);

  return (
    <>
      <SideBySide>
        <Section title={t('budget.sections.meals')}>
          <ListCard>
            {rowsOf(MEALS)}
            <Inset>
              <FormText
                control={sheet.form.control}
                name="extraMouths"
                label={t('budget.extraMouths')}
                hint={sheet.warningAt('extraMouths') ?? t('budget.extraMouthsHint')}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Inset>
          </ListCard>
        </Section>
        <BelowTheFold>
          <Section title={t('budget.sections.boat')}>
            <ListCard>{rowsOf(BOAT)}</ListCard>
          </Section>
        </BelowTheFold>
      </SideBySide>
      <BelowTheFold>
        <Section title={t('budget.sections.onTop')}>
          <SideBySide>
            <ListCard>
              <TipRow sheet={sheet} />
            </ListCard>
            <ListCard>
              <WorksheetRow sheet={sheet} category="contingency">
                <Percentage sheet={sheet} category="contingency" />
              </WorksheetRow>
            </ListCard>
          </SideBySide>
        </Section>
      </BelowTheFold>
    </>
  );
}
