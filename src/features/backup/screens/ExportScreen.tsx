import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { ListCard, Section } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { BackupCard } from '../components/BackupCard';
import { RestoreRow } from '../components/RestoreRow';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { viewer } = useOpenPurse();
  return (
    <PurseScreen title={t('backup.export.title')}>
      <Section title={t('backup.export.safety')}>
        <BackupCard />
        {viewer === 'keeper' && (
          <ListCard>
            <RestoreRow />
          </ListCard>
        )}
      </Section>
    </PurseScreen>
  );
}
