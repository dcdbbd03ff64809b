import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Section, Text } from '@/components/ui';
import type { Note } from '@/core/models/note';
import { NetChanges } from '@/features/people/components/NetChanges';
import { useFormats } from '@/i18n/LocaleProvider';
import { NoteRow } from './NoteRow';

export function NoteDetail({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { instant } = useFormats();
  return (
    <>
      <ListCard>
        <NoteRow note={note} />
      </ListCard>
      <Section title={t('ledger.detail.nets')}>
        <NetChanges nets={note.nets} />
      </Section>
      <Text variant="small" tone="muted" align="center">
        {t('ledger.detail.recorded', { time: instant(note.at) })}
      </Text>
    </>
  );
}
