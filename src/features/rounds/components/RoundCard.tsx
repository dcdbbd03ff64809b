import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_ICONS, Money, PersonAvatar, useMoney } from '@/components/purse';
import { Button, Icon, ListCard, ListRow, Row, Tap, Text } from '@/components/ui';
import { Meter } from '@/components/ui/Meter';
import { stateOfDue, type Due, type RoundFigures } from '@/core/logic/rounds';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { space } from '@/theme';

const TONES = { owes: 'warning', paid: 'accent', settled: 'muted', lowered: 'muted' } as const;

function DueRow({ due, roundId }: { due: Due; roundId: string }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { paths } = useOpenPurse();
  const { person, owed } = due;
  const state = stateOfDue(due);
  const collect = (): void => router.navigate(paths.payments({ personId: person.id, roundId }));
  return (
    <ListRow
      testID={`due-${person.name}`}
      title={person.name}
      leading={<PersonAvatar person={person} small />}
      detail={
        <Text variant="small" tone={TONES[state]}>
          {t(`rounds.due.${state}`, { amount: money(owed) })}
        </Text>
      }
      trailing={<Money amount={Math.abs(due.due)} />}
      onPress={owed > 0 ? collect : undefined}
    />
  );
}

function Progress({ figures: { round, dues, total, owed } }: { figures: RoundFigures }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const paid = dues.filter((due) => due.owed === 0).length;
  const collecting = t('rounds.progress', { paid, all: dues.length, amount: money(owed) });
  const closed =
    round.perShare < 0 ? t('rounds.lowered', { amount: money(-total) }) : t('rounds.complete');
  return (
    <>
      {owed > 0 && <Meter label={collecting} fraction={1 - owed / total} />}
      <Text variant="small" tone="muted" aria-hidden={owed > 0}>
        {owed > 0 ? collecting : closed}
      </Text>
    </>
  );
}

interface Props {
  figures: RoundFigures;
  latest: boolean;
}

export function RoundCard({ figures, latest }: Props): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { money } = useMoney();
  const { paths } = useOpenPurse();
  const [chosen, setOpen] = useState<boolean | null>(null);
  const open = chosen ?? latest;
  const { round, dues, owed } = figures;

  return (
    <ListCard testID="round">
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Row>
          <Text variant="label" tone="muted" grow>
            {[t(`terms.round.${round.reason}`), day(round.date)].join(' · ')}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
        <Text variant="heading">
          {t(round.perShare < 0 ? 'rounds.lessAShare' : 'rounds.aShare', {
            amount: money(Math.abs(round.perShare)),
          })}
        </Text>
        <Progress figures={figures} />
      </Tap>
      {open && dues.map((due) => <DueRow key={due.person.id} due={due} roundId={round.id} />)}
      {open && (
        <Row wrap spread style={styles.actions}>
          <Button
            kind="quiet"
            compact
            label={t('rounds.viewEntry')}
            onPress={() => router.navigate(paths.entry(round.id))}
          />
          {owed > 0 && (
            <Button
              kind="secondary"
              compact
              icon={KIND_ICONS.payment}
              label={t('rounds.collect')}
              onPress={() => router.navigate(paths.payments({ roundId: round.id }))}
            />
          )}
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.md, gap: space.sm },
  actions: { padding: space.sm },
});
