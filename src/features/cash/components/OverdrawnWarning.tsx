import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import { Banner } from '@/components/ui';
import { POCKETS } from '@/core/logic/effects';
import type { Pockets } from '../pockets';

/** Says when an entry would take more out of a pocket than it holds. It never blocks the save. */
export function OverdrawnWarning({
  before,
  change,
}: Record<'before' | 'change', Pockets>): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  return POCKETS.map((pocket) => {
    const after = before[pocket] + change[pocket];
    if (change[pocket] >= 0 || after >= 0) return null;
    const message = t(`cash.overdrawn.${pocket}`, { amount: money(after) });
    return <Banner key={pocket} tone="warning" message={message} />;
  });
}
