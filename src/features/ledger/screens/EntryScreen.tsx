import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { findLine, isEntry } from '@/core/logic/journal';
import { useOpenPurse } from '@/store/openPurse';
import { LineDetail, type Editing } from '../components/LineDetail';
import { DeadEnd } from '../components/DeadEnd';

export function EntryScreen({ editing }: { editing?: Editing }): ReactNode {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { snapshot, paths } = useOpenPurse();
  const line = findLine(snapshot, entryId);
  if (!line) return <DeadEnd cause="missing" />;
  return (
    <PurseScreen title={t(isEntry(line) ? `terms.kind.${line.kind}` : 'ledger.detail.note')}>
      <LineDetail line={line} editing={editing} onOpen={(id) => router.push(paths.entry(id))} />
    </PurseScreen>
  );
}
