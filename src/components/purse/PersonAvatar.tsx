import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui';
import type { Person } from '@/core/models/person';
import { useOpenPurse } from '@/store/openPurse';

interface Props {
  person: Pick<Person, 'id' | 'name'>;
  small?: boolean;
}

export function PersonAvatar({ person, small }: Props): ReactNode {
  const { people } = useOpenPurse().snapshot;
  const place = people.findIndex(({ id }) => id === person.id);
  return <Avatar name={person.name} place={place < 0 ? people.length : place} small={small} />;
}
