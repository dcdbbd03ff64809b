import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormText, PurseForm } from '@/components/form';
import { Avatar, Card, Row, Text } from '@/components/ui';
import { savePeople } from '@/core/actions/people';
import { parseNames } from '@/core/text/names';
import { problemText } from '@/i18n/translator';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { PersonFields } from '../components/PersonFields';
import { useNetsQuestion } from '../hooks/useNetsQuestion';
import { usePersonForm } from '../hooks/usePersonForm';

export function AddPeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const taken = useOpenPurse().snapshot.people.map(({ name }) => name);
  const { confirmAndPerform, dialog } = useNetsQuestion();

  const form = usePersonForm(
    z.string().transform((pasted, context) => {
      const read = parseNames(pasted, taken);
      if (read.ok) return read.value;
      const { code, values } = read.problem;
      context.addIssue(
        code === 'unclearCommas' ? t('people.unclearCommas') : problemText(t, { code, values }),
      );
      return z.NEVER;
    }),
  );
  const { control } = form;
  const understood = parseNames(useWatch({ control, name: 'name' }));
  const names = understood.ok ? understood.value : [];

  return (
    <PurseForm
      title={t('people.add')}
      form={form}
      saveLabel={names.length > 0 ? t('people.addCount', { count: names.length }) : undefined}
      onSave={({ name: list, ...details }, perform) =>
        confirmAndPerform(
          savePeople(list.map((name) => ({ id: newId(), name, ...details }))),
          perform,
        )
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('people.names')}
        hint={t('people.namesHint')}
        multiline
        numberOfLines={6}
        textAlignVertical="top"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      {names.length > 0 && (
        <Card testID="names-understood">
          {names.map((name, index) => (
            <Row key={name}>
              <Avatar name={name} place={taken.length + index} small />
              <Text grow>{name}</Text>
            </Row>
          ))}
          {names.length > 1 && (
            <Text variant="small" tone="muted">
              {t('people.forAll')}
            </Text>
          )}
        </Card>
      )}
      <PersonFields control={control} />
      {dialog}
    </PurseForm>
  );
}
