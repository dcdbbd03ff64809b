import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from './Money';
import { Text } from '@/components/ui';
import { effectOn, type Pocket } from '@/core/logic/effects';
import { findEntry } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import { useFigures, useOpenPurse } from '@/store/openPurse';

interface Props {
  /** The entry being made. Once it is saved, the figures hold it already. */
  id: string;
  pocket: Pocket;
  /** What saving would take out of it. */
  taken: number;
  /** The entry under correction, whose effect falls away. */
  original?: Entry;
}

/** Warns when saving would take a pocket below zero. It never blocks the save. */
export function ShortPocket({ id, pocket, taken, original }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { snapshot } = useOpenPurse();
  const left = useFigures()[pocket] - (original ? effectOn(pocket, original) : 0) - taken;
  if (taken === 0 || left >= 0 || findEntry(snapshot, id)) return null;
  return (
    <Text variant="small" tone="warning" align="center" aria-live="polite">
      {t(`expense.short.${pocket}`, { amount: money(-left) })}
    </Text>
  );
}
