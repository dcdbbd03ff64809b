import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, IconTile, ListCard, ListRow, Sheet } from '@/components/ui';
import type { Purse } from '@/core/models/purse';
import { useFormats } from '@/i18n/LocaleProvider';
import { usePurses } from '@/store/keeperContext';

interface Props {
  value: Purse | null;
  onChange(earlier: Purse | null): void;
  /** The new purse's. */
  currency: string;
}

/** Appears once there is an earlier purse with a crew. */
export function StartFromField({ value, onChange, currency }: Props): ReactNode {
  const { t } = useTranslation();
  const { dayRange } = useFormats();
  const listings = usePurses((state) => state.listings);
  const [open, setOpen] = useState(false);
  const earlier = (listings?.ok ? listings.value : []).flatMap(({ purse, crewNames }) =>
    purse && crewNames.length > 0 ? { purse, count: crewNames.length } : [],
  );
  if (earlier.length === 0) return null;

  const label = t('purses.startFrom.label');
  const title = value?.name ?? t('purses.startFrom.nothing');
  const hint = !value ? 'offer' : value.currency === currency ? 'copies' : 'copiesCrewOnly';
  const choose = (purse: Purse | null) => (): void => {
    onChange(purse);
    setOpen(false);
  };

  return (
    <Field label={label} hint={t(`purses.startFrom.${hint}`)}>
      <ListCard>
        <ListRow
          title={title}
          aria-label={`${label}: ${title}`}
          leading={<IconTile name="copy-outline" />}
          chevron
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ListCard>
            <ListRow
              title={t('purses.startFrom.nothing')}
              selected={!value}
              onPress={choose(null)}
            />
            {earlier.map(({ purse, count }) => (
              <ListRow
                key={purse.id}
                title={purse.name}
                detail={[
                  dayRange(purse.startDate, purse.endDate, 'full'),
                  t('purses.people', { count }),
                ].join(' · ')}
                selected={purse.id === value?.id}
                onPress={choose(purse)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Field>
  );
}
