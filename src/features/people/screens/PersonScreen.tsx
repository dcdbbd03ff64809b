import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, PurseForm, useFieldRules } from '@/components/form';
import { savePeople } from '@/core/actions/people';
import type { Person } from '@/core/models/person';
import { parseNewName } from '@/core/text/names';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';
import { useOpenPurse } from '@/store/openPurse';
import { PersonFields } from '../components/PersonFields';
import { RemovePersonButton } from '../components/RemovePersonButton';
import { useNetsQuestion } from '../hooks/useNetsQuestion';
import { usePersonForm } from '../hooks/usePersonForm';

function EditPerson({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const { people } = useOpenPurse().snapshot;
  const { confirmAndPerform, dialog } = useNetsQuestion();
  const taken = people.flatMap(({ id, name }) => (id === person.id ? [] : name));
  const nameRule = useFieldRules().from((typed) => parseNewName(typed, taken));
  const form = usePersonForm(nameRule, person);

  return (
    <PurseForm
      title={t('people.editTitle')}
      form={form}
      onSave={(details, perform) =>
        confirmAndPerform(savePeople([{ id: person.id, ...details }]), perform)
      }
    >
      <FormText
        control={form.control}
        name="name"
        label={t('people.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PersonFields control={form.control} />
      <RemovePersonButton person={person} onRemoved={() => form.reset()} />
      {dialog}
    </PurseForm>
  );
}

export function PersonScreen(): ReactNode {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const { people } = useOpenPurse().snapshot;
  // Kept, so that the screen stays whole while it slides away after a removal.
  const [person] = useState(() => people.find(({ id }) => id === personId));
  return person ? <EditPerson person={person} /> : <NotFoundScreen />;
}
