import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MONEY_ICONS, PersonAvatar, personChoice } from '@/components/purse';
import { Button, ChoiceChips, ListCard, Row, Sheet, Text, type Choice } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { space } from '@/theme';
import { PURSE_PAYERS, typedExpenseSchema, type ExpenseFormState } from '../expenseForm';

// A larger crew would push the rest of the form out of sight, and is listed in a sheet.
const MOST_CHIPS = 10;
const FROM_LIST = 'fromList';
const WAYS = typedExpenseSchema.shape.reimburse.options;

export function PayerField({ control }: Pick<ExpenseFormState, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { people } = useOpenPurse().snapshot;
  const { value, onChange } = useController({ control, name: 'paidBy' }).field;
  const reimburse = useController({ control, name: 'reimburse' }).field;
  const [listing, setListing] = useState(false);
  const payer = people.find(({ id }) => id === value);
  const crewFits = people.length <= MOST_CHIPS;

  const choices: Choice<string>[] = [
    ...Object.entries(PURSE_PAYERS).map(([key, pocket]) => ({
      value: key,
      label: t(`expense.payer.${pocket}`),
      icon: MONEY_ICONS[pocket],
    })),
    ...people.filter((person) => crewFits || person === payer).map(personChoice),
  ];
  if (!crewFits) {
    choices.push({ value: FROM_LIST, label: t('expense.payer.person'), icon: 'people-outline' });
  }

  function choose(paidBy: string): void {
    setListing(paidBy === FROM_LIST);
    if (paidBy !== FROM_LIST) onChange(paidBy);
  }

  return (
    <>
      <ChoiceChips label={t('expense.payer.label')} {...{ choices, value }} onChange={choose} />
      {payer && (
        <ChoiceChips
          value={reimburse.value}
          onChange={reimburse.onChange}
          label={t('expense.makeGood.label', { name: payer.name })}
          choices={WAYS.map((way) => ({
            value: way,
            label: t(`expense.makeGood.${way}`),
          }))}
        />
      )}
      {listing && (
        <Sheet title={t('expense.payer.who')} onClose={() => setListing(false)}>
          <ListCard>
            {people.map((person) => (
              <Row key={person.id} wrap style={styles.person}>
                <PersonAvatar person={person} small />
                <Text variant="strong" style={styles.name}>
                  {person.name}
                </Text>
                <Row wrap>
                  {WAYS.map((way) => (
                    <Button
                      key={way}
                      kind="secondary"
                      compact
                      label={t(`expense.makeGood.short.${way}`)}
                      aria-label={t(`expense.makeGood.named.${way}`, { name: person.name })}
                      onPress={() => {
                        reimburse.onChange(way);
                        choose(person.id);
                      }}
                    />
                  ))}
                </Row>
              </Row>
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  person: { padding: space.sm, justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexBasis: '25%' },
});
