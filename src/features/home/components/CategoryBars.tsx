import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS, Money, useMoney } from '@/components/purse';
import { Card, Column, FigureRow, Icon, Row, Rule, Section, Text } from '@/components/ui';
import { Meter } from '@/components/ui/Meter';
import { sumBy } from '@/core/logic/arithmetic';
import { spendingAgainstBudget } from '@/core/logic/budget';
import { useFigures, useOpenPurse } from '@/store/openPurse';

interface BarProps {
  label: string;
  spent: number;
  budgeted: number;
}

function BudgetBar({ label, spent, budgeted }: BarProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const budget = money(budgeted);
  const over = spent > budgeted;
  const standing = over
    ? t('home.spending.over', { over: money(spent - budgeted), budget })
    : t(spent > 0 ? 'home.spending.left' : 'home.spending.untouched', {
        left: money(budgeted - spent),
        budget,
      });
  return (
    <>
      <Meter
        label={t('home.spending.bar', { category: label, spent: money(spent), budget })}
        fraction={over ? 1 : spent / budgeted}
        tone={over ? 'danger' : 'accent'}
      />
      <Text variant="small" tone={over ? 'danger' : 'muted'}>
        {budgeted === 0 ? t('home.spending.unbudgeted') : standing}
      </Text>
    </>
  );
}

/** Without a budget, a bar shows the category's part of all spending. */
function PartBar({ label, spent }: BarProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  return (
    <Meter
      label={t('home.spending.barWithoutBudget', { category: label, spent: money(spent) })}
      fraction={spent / useFigures().spent}
    />
  );
}

export function CategoryBars(): ReactNode {
  const { t } = useTranslation();
  const rows = spendingAgainstBudget(useOpenPurse().snapshot);
  const total = { spent: useFigures().spent, budgeted: sumBy(rows, (row) => row.budgeted) };
  if (rows.length === 0) return null;
  const Bar = total.budgeted > 0 ? BudgetBar : PartBar;

  return (
    <Section title={t('home.spending.title')} testID="spending">
      <Card>
        <Column gap="md">
          <Column gap="xs">
            <FigureRow label={t('home.spending.total')} strong>
              <Money testID="spent" amount={total.spent} variant="heading" />
            </FigureRow>
            {total.budgeted > 0 && <BudgetBar label={t('common.total')} {...total} />}
          </Column>
          <Rule />
          {rows.map(({ category, ...amounts }) => (
            <Row key={category} align="start" testID={`spending-${category}`}>
              <Icon name={CATEGORY_ICONS[category]} size={20} />
              <Column gap="xs" grow>
                <FigureRow label={t(`terms.category.${category}`)} strong>
                  <Money amount={amounts.spent} />
                </FigureRow>
                <Bar label={t(`terms.category.${category}`)} {...amounts} />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
