import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmount } from '@/components/form';
import { MONEY_ICONS, useMoney } from '@/components/purse';
import { Chip, Row } from '@/components/ui';
import { POCKETS, type Pocket } from '@/core/logic/effects';
import type { Split } from '@/core/logic/settling';
import type { SettlementFields } from '../hooks/useSettlementForm';

interface Props {
  form: SettlementFields;
  draft: Split;
  /** What "all" stands for. */
  whole: number;
}

export function SplitFields({ form, draft, whole }: Props): ReactNode {
  const { t } = useTranslation();
  const { typed } = useMoney();
  const isWhole = draft.cashPart + draft.electronicPart === whole;

  function putAllIn(chosen: Pocket): void {
    for (const pocket of POCKETS) {
      form.setValue(`${pocket}Part`, pocket === chosen ? typed(whole) : '', { shouldDirty: true });
    }
  }

  return (
    <>
      <Row wrap>
        {POCKETS.map((pocket) => (
          <Chip
            key={pocket}
            icon={MONEY_ICONS[pocket]}
            label={t(pocket === 'cash' ? 'settle.form.allCash' : 'settle.form.allElectronic')}
            selected={isWhole && draft[`${pocket}Part`] === whole}
            onPress={() => putAllIn(pocket)}
          />
        ))}
      </Row>
      {POCKETS.map((pocket) => (
        <FormAmount
          key={pocket}
          control={form.control}
          name={`${pocket}Part`}
          label={t(`settle.form.${pocket}Part`)}
        />
      ))}
    </>
  );
}
