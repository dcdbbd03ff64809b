import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { Banner, ListCard, Section, SideBySide } from '@/components/ui';
import { SpreadsheetExport } from '@/features/exports/components/SpreadsheetExport';
import { StatementExport } from '@/features/exports/components/StatementExport';
import { useOpenPurse } from '@/store/openPurse';
import { BackupCard } from '../components/BackupCard';
import { RestoreRow } from '../components/RestoreRow';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { viewer } = useOpenPurse();
  return (
    <PurseScreen title={t('backup.export.title')} wide>
      {viewer === 'sample' && <Banner message={t('backup.make.notInSample')} />}
      <SideBySide>
        <Section title={t('backup.export.safety')}>
          <BackupCard />
          {viewer === 'keeper' && (
            <ListCard>
              <RestoreRow />
            </ListCard>
          )}
        </Section>
        <Section title={t('backup.export.documents')}>
          <StatementExport />
          <SpreadsheetExport />
        </Section>
      </SideBySide>
    </PurseScreen>
  );
}
