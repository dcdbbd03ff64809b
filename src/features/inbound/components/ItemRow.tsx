import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS, KIND_ICONS } from '@/components/purse';
import { IconTile, ListRow, Text } from '@/components/ui';
import type { InboundExpense } from '@/core/models/inbound';
import { useFormats } from '@/i18n/LocaleProvider';

interface Props {
  item: InboundExpense;
  onPress?: () => void;
}

/** A received expense, in the currency that it came in. */
export function ItemRow({ item, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { day, money } = useFormats();
  const { description, category, status } = item;
  const pending = status === 'pending';
  const sort = category ? t(`terms.category.${category}`) : t('terms.kind.expense');
  const note = pending ? description && category && sort : t(`inbound.status.${status}`);
  return (
    <ListRow
      title={description || sort}
      detail={[day(item.date, 'full'), note].filter(Boolean).join(' · ')}
      leading={
        <IconTile
          name={category ? CATEGORY_ICONS[category] : KIND_ICONS.expense}
          tone={pending ? 'accent' : 'muted'}
        />
      }
      trailing={
        <Text variant="strong" tabular>
          {money(item.amount, item.currency)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
