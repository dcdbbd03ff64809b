import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CATEGORY_ICONS } from '@/components/purse';
import { Column, Field, Icon, Row, Tap, Text } from '@/components/ui';
import { CATEGORIES, type Category } from '@/core/models/category';
import { corner, size, space, themedStyles } from '@/theme';
import type { ExpenseFormState } from '../expenseForm';

// Points, on average, in the tiles' type.
const LETTER_WIDTH = 6.4;

/** As many to a row as leave the longest word whole, in this language and text size. */
function useRows(labels: Record<Category, string>): Category[][] {
  const { width, fontScale } = useWindowDimensions();
  const words = Object.values(labels).flatMap((label) => label.split(' '));
  const tile = Math.max(...words.map((word) => word.length)) * LETTER_WIDTH * fontScale + space.sm;
  const room = Math.min(width, size.column) - 2 * space.md;
  const perRow = [6, 4, 3, 2].find((count) => count * tile <= room) ?? 1;
  return Array.from({ length: Math.ceil(CATEGORIES.length / perRow) }, (_, row) =>
    CATEGORIES.slice(row * perRow, (row + 1) * perRow),
  );
}

/** Tiles, because twelve chips would not fit between the amount and a phone's keyboard. */
export function CategoryField({ control }: Pick<ExpenseFormState, 'control'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const labels = t('terms.category', { returnObjects: true });
  const rows = useRows(labels);

  function tile(category: Category): ReactNode {
    const chosen = category === value;
    return (
      <Tap
        key={category}
        role="radio"
        aria-label={labels[category]}
        aria-checked={chosen}
        onPress={() => onChange(category)}
        style={[styles.tile, chosen && styles.chosen]}
      >
        <Icon name={CATEGORY_ICONS[category]} tone={chosen ? 'onAccent' : 'accent'} />
        <Text variant="tab" tone={chosen ? 'onAccent' : 'plain'} align="center">
          {labels[category]}
        </Text>
      </Tap>
    );
  }

  return (
    <Field label={t('expense.category')}>
      <Column gap="xs" role="radiogroup" aria-label={t('expense.category')}>
        {rows.map((row) => (
          <Row key={row[0]} gap="xs" align="stretch">
            {row.map(tile)}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flex: 1,
    minHeight: size.mainButton,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
