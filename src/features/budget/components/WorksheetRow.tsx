import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FormAmount, FormText } from '@/components/form';
import { CATEGORY_ICONS, Money } from '@/components/purse';
import { Column, FigureRow, Icon, Row } from '@/components/ui';
import type { BudgetCategory } from '@/core/models/category';
import type { WorksheetField } from '@/core/text/worksheet';
import { space } from '@/theme';
import type { LiveWorksheet } from '../hooks/useWorksheet';

const LARGE_TEXT = 1.4;

export interface RowProps<Category = BudgetCategory> {
  sheet: LiveWorksheet;
  category: Category;
}

function useRowName(category: BudgetCategory): string {
  const { t } = useTranslation();
  return t(category === 'contingency' ? 'terms.contingency' : `terms.category.${category}`);
}

export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <Column style={styles.inset}>{children}</Column>;
}

/** A category with its total, above the fields that make it up. */
export function WorksheetRow(props: RowProps & { children: ReactNode }): ReactNode {
  const { sheet, category, children } = props;
  const total = sheet.figures.rows.find((row) => row.category === category)?.total;
  return (
    <Inset>
      <Row>
        <Icon name={CATEGORY_ICONS[category]} tone="accent" />
        <Column grow>
          <FigureRow label={useRowName(category)} strong>
            {total ? <Money testID={`budget-${category}`} amount={total} /> : null}
          </FigureRow>
        </Column>
      </Row>
      {children}
    </Inset>
  );
}

/** Two fields side by side, unless large text leaves no room for that. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  if (useWindowDimensions().fontScale > LARGE_TEXT) return children;
  return (
    <Row align="start">
      {Children.map(children, (field) => (
        <Column grow>{field}</Column>
      ))}
    </Row>
  );
}

interface CellProps extends RowProps {
  name: WorksheetField;
  label: string;
  money?: boolean;
  hint?: string;
  placeholder?: string;
  prefix?: string;
  suffix?: string;
}

export function Cell({ sheet, category, money, hint, ...field }: CellProps): ReactNode {
  const { t } = useTranslation();
  const Input = money ? FormAmount : FormText;
  return (
    <Input
      {...field}
      control={sheet.form.control}
      aria-label={t('budget.fieldOf', { row: useRowName(category), field: field.label })}
      hint={sheet.warningAt(field.name) ?? hint}
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
    />
  );
}

const styles = StyleSheet.create({ inset: { padding: space.md } });
