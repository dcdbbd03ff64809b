import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { Banner, Button, Column } from '@/components/ui';
import { isNamedInLedger, removePerson } from '@/core/actions/people';
import type { Person } from '@/core/models/person';
import { goBack } from '@/navigation/goBack';
import { useOpenPurse } from '@/store/openPurse';
import { useNetsQuestion } from '../hooks/useNetsQuestion';

interface Props {
  person: Person;
  /** Runs a render ahead of leaving, so that the form can stop guarding its input. */
  onRemoved(): void;
}

export function RemovePersonButton({ person, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths, perform } = useOpenPurse();
  const { confirmAndPerform, dialog } = useNetsQuestion();
  const { save, busy, problem } = useSaving();
  const [removed, setRemoved] = useState(false);
  useEffect(() => {
    if (removed) goBack(paths.crew());
  }, [removed, paths]);

  async function remove(): Promise<void> {
    if (!perform) return;
    const warning = {
      title: t('people.remove.question', { name: person.name }),
      confirm: t('people.remove.confirm'),
    };
    const done = await save(
      () => confirmAndPerform(removePerson(person.id), perform, warning),
      t('people.remove.done'),
    );
    if (!done) return;
    onRemoved();
    setRemoved(true);
  }

  if (isNamedInLedger(snapshot, person.id)) return <Banner message={t('problems.personInUse')} />;
  return (
    <Column>
      <ProblemBanner problem={problem} />
      <Button
        kind="danger"
        icon="person-remove-outline"
        label={t('people.remove.action')}
        busy={busy}
        disabled={!perform}
        onPress={() => void remove()}
      />
      {dialog}
    </Column>
  );
}
