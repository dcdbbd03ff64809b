import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { goBack } from '@/navigation/goBack';
import { NamePicker } from '../components/NamePicker';
import { crewPaths } from '../crewPaths';

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PurseScreen title={t('reader.name.title')}>
      <NamePicker onPicked={() => goBack(crewPaths.home)} />
    </PurseScreen>
  );
}
