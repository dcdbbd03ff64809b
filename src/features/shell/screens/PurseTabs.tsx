import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '../components/TabNavigator';

const TABS = [
  { name: 'index', icon: 'home-outline' },
  { name: 'ledger', icon: 'book-outline' },
  { name: 'crew', icon: 'people-outline' },
  { name: 'budget', icon: 'calculator-outline' },
  { name: 'settle', icon: 'checkmark-done-outline' },
] as const;

export function PurseTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs = TABS.map((tab) => ({ ...tab, label: t(`shell.tabs.${tab.name}`) }));
  return <TabNavigator tabs={tabs} />;
}
