import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import { Banner } from '@/components/ui';
import { lastDayAboard } from '@/core/logic/roster';
import { fuelAndTipToCome, type Party } from '@/core/logic/settling';
import type { Day } from '@/core/models/primitives';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';

/** The two ways in which a line that is settled before the end opens again. */
export function EarlyWarning({ party, date }: { party: Party; date: Day }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { day } = useFormats();
  const { snapshot, paths } = useOpenPurse();
  if (!date || date >= snapshot.purse.endDate) return null;

  const people = party.members.map(({ person }) => person);
  const { total, part } = fuelAndTipToCome(snapshot, people);
  const staying = people.find((person) => lastDayAboard(person, snapshot.purse) > date);
  return (
    <>
      {total > 0 && (
        <Banner
          tone="warning"
          title={t('settle.form.early.title')}
          message={t('settle.form.early.toCome', {
            name: party.name,
            total: money(total),
            part: money(part),
          })}
        />
      )}
      {staying && (
        <Banner
          message={t('settle.form.early.stillAboard', {
            name: staying.name,
            day: day(lastDayAboard(staying, snapshot.purse)),
          })}
          actions={[
            {
              label: t('settle.form.early.setLeaveDate'),
              onPress: () => router.replace(paths.person(staying.id)),
            },
          ]}
        />
      )}
    </>
  );
}
