import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/purse';
import { Badge, EmptyState, ListCard, ListRow, Text } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { useOwnPersonId, useReader } from '@/store/reader/readerContext';

export function NamePicker({ onPicked }: { onPicked?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { people, purse } = useOpenPurse().snapshot;
  const ownId = useOwnPersonId();
  const choosePerson = useReader((state) => state.choosePerson);

  if (people.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('reader.name.empty.title')}
        message={t('reader.name.empty.message', { purse: purse.name })}
      />
    );
  }
  return (
    <>
      <Text tone="muted">{t('reader.name.message', { purse: purse.name })}</Text>
      <ListCard>
        {people.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            leading={<PersonAvatar person={person} />}
            trailing={person.id === ownId ? <Badge label={t('reader.name.current')} /> : undefined}
            chevron
            onPress={() => {
              choosePerson(person.id);
              onPicked?.();
            }}
          />
        ))}
      </ListCard>
      <Text variant="small" tone="muted">
        {t('reader.name.absent')}
      </Text>
    </>
  );
}
