import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { PersonStatement } from '../components/PersonStatement';

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const { personId } = useLocalSearchParams<{ personId: string }>();
  return (
    <PurseScreen title={t('statement.title')}>
      <PersonStatement personId={personId} />
    </PurseScreen>
  );
}
