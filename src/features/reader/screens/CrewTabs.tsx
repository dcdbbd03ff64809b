import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '@/features/shell/components/TabNavigator';

const TABS = [
  { name: 'index', icon: 'person-outline' },
  { name: 'summary', icon: 'wallet-outline' },
  { name: 'ledger', icon: 'book-outline' },
  { name: 'receipts', icon: 'receipt-outline' },
] as const;

export function CrewTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator tabs={TABS.map((tab) => ({ ...tab, label: t(`reader.tabs.${tab.name}`) }))} />
  );
}
