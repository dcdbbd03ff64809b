import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui';
import { METHODS, type Method } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import { MONEY_ICONS } from './icons';
import { PersonAvatar } from './PersonAvatar';

export const personChoice = (person: Person): Choice<string> => ({
  value: person.id,
  label: person.name,
  leading: <PersonAvatar person={person} small />,
});

export function useMethodChoices(): Choice<Method>[] {
  const { t } = useTranslation();
  return METHODS.map((value) => ({
    value,
    label: t(`terms.method.${value}`),
    icon: MONEY_ICONS[value],
  }));
}
