import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Text } from '@/components/ui';
import type { Note } from '@/core/models/note';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { describeNote } from '../describeNote';

interface Props {
  note: Note;
  /** A row that opens the note shows only the start of a long one. */
  onPress?: () => void;
  selected?: boolean;
}

export function NoteRow({ note, onPress, selected }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, changes } = describeNote(t, useFormats(), useOpenPurse().snapshot, note);
  return (
    <ListRow
      {...{ title, onPress, selected }}
      testID="note-row"
      leading={<IconTile name="people-outline" tone="warning" />}
      chevron={!!onPress}
      detail={
        <Text variant="small" tone="muted" numberOfLines={onPress && 4}>
          {changes.join('\n')}
        </Text>
      }
    />
  );
}
