import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money } from '@/components/purse';
import { Card, FigureRow, Rule, Section } from '@/components/ui';
import { sumBy } from '@/core/logic/arithmetic';
import { stretchOn } from '@/core/logic/roster';
import { dueOf } from '@/core/logic/rounds';
import type { Round } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import { useOpenPurse } from '@/store/openPurse';

export function DuesPreview({ perShare, date }: Pick<Round, 'perShare' | 'date'>): ReactNode {
  const { t } = useTranslation();
  const aboard = stretchOn(useOpenPurse().snapshot, date)?.aboard ?? [];
  const sizeFor = (person: Person): number => Math.abs(dueOf(perShare, person));
  return (
    <Section title={t(perShare < 0 ? 'rounds.form.reductions' : 'rounds.form.dues')}>
      <Card testID="dues-preview">
        {aboard.map((person) => (
          <FigureRow key={person.id} label={person.name}>
            <Money amount={sizeFor(person)} variant="body" />
          </FigureRow>
        ))}
        <Rule />
        <FigureRow label={t('common.total')} strong>
          <Money amount={sumBy(aboard, sizeFor)} />
        </FigureRow>
      </Card>
    </Section>
  );
}
