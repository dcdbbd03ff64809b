import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money } from '@/components/purse';
import { Card, FigureRow, Rule, Section } from '@/components/ui';
import { settlementSheetOf } from '@/core/logic/settling';
import { ChatButton } from '@/features/chat/components/ChatButton';
import { settlementMessage } from '@/features/chat/messages';
import { useFormats } from '@/i18n/LocaleProvider';
import { useFigures, useOpenPurse } from '@/store/openPurse';

/** The sum that shows that the lines empty the purse, down to its rounding. */
export function SettlementSum(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot } = useOpenPurse();
  const { balance, rounding } = useFigures();
  const amounts = { balance, ...settlementSheetOf(snapshot) };
  const terms = (['balance', 'comingIn', 'goingOut'] as const).filter(
    (term) => term === 'balance' || amounts[term] > 0,
  );
  return (
    <Section title={t('settle.sum.title')}>
      <Card>
        {terms.map((term) => (
          <FigureRow key={term} label={t(`settle.sum.${term}`)}>
            <Money amount={amounts[term]} />
          </FigureRow>
        ))}
        <Rule />
        <FigureRow label={t('terms.rounding')}>
          <Money testID="rounding" amount={rounding} />
        </FigureRow>
      </Card>
      <ChatButton compose={() => settlementMessage(t, formats, snapshot)} />
    </Section>
  );
}
