import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '@/components/purse';
import { Button, Rule } from '@/components/ui';
import type { Entry } from '@/core/models/entry';
import { EntryRow } from '@/features/ledger/components/EntryRow';
import { useOpenPurse } from '@/store/openPurse';
import { themedStyles } from '@/theme';

const AT_A_TIME = 25;

/** The entries behind one line of a statement. */
export function LineEntries({ entries }: { entries: readonly Entry[] }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { paths } = useOpenPurse();
  const [shown, setShown] = useState(AT_A_TIME);
  const count = Math.min(AT_A_TIME, entries.length - shown);

  return (
    <View style={useStyles().opened}>
      {entries.slice(0, shown).map((entry) => (
        <Fragment key={entry.id}>
          <Rule />
          <EntryRow
            entry={entry}
            dated
            // With its sign, so that the rows add up to their line.
            figure={
              entry.kind === 'moneyBack'
                ? { amount: money(-entry.amount), flow: t('entries.flow.back') }
                : undefined
            }
            onPress={() => router.navigate(paths.entry(entry.id))}
          />
        </Fragment>
      ))}
      {count > 0 && (
        <Button
          kind="quiet"
          compact
          label={t('statement.showMore', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({ opened: { backgroundColor: palette.sunken } }));
