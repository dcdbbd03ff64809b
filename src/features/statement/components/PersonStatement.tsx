import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '@/components/purse';
import { Column, EmptyState } from '@/components/ui';
import { statementOf } from '@/core/logic/personStatement';
import { useFormats } from '@/i18n/LocaleProvider';
import { goBack } from '@/navigation/goBack';
import { useOpenPurse } from '@/store/openPurse';
import { wordStatement } from '../wordStatement';
import { ShareStatement } from './ShareStatement';
import { Standing } from './Standing';
import { SumCard } from './SumCard';

/** Why a person's figure is what it is. Read-only, so the crew's build shows it too. */
export function PersonStatement({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot, paths } = useOpenPurse();
  const statement = useMemo(() => statementOf(snapshot, personId), [snapshot, personId]);

  if (!statement) {
    return (
      <EmptyState
        icon="person-outline"
        tone="muted"
        title={t('statement.unknown.title')}
        message={t('statement.unknown.message')}
        action={{ label: t('statement.unknown.action'), onPress: () => goBack(paths.home) }}
      />
    );
  }

  const words = wordStatement(t, formats, snapshot.purse, statement);
  return (
    <Column key={personId} gap="lg">
      <Standing statement={statement} words={words} />
      <BelowTheFold>
        {words.sums.map((sum) => (
          <SumCard key={sum.key} sum={sum} />
        ))}
        <ShareStatement statement={statement} />
      </BelowTheFold>
    </Column>
  );
}
