import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { stretchOn } from '@/core/logic/roster';
import { daySchema, type Day } from '@/core/models/primitives';
import { useOpenPurse } from '@/store/openPurse';

/** Names those who answer for an entry on that date, unless that is the whole crew. */
export function WhoIsAboard({ date, advice }: { date: Day; advice: string }): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const aboard = daySchema.safeParse(date).success ? stretchOn(snapshot, date)?.aboard : undefined;
  if (!aboard || aboard.length === snapshot.people.length) return null;
  const away = snapshot.people.filter((person) => !aboard.includes(person));
  const named = away.length < aboard.length ? away : aboard;
  const names = named.map(({ name }) => name).join(', ');
  const title = t(named === away ? 'common.aboardBut' : 'common.aboard', { names });
  return <Banner icon="people-outline" title={title} message={advice} />;
}
