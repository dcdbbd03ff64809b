import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar, useMoney } from '@/components/purse';
import { Column, IconButton, ListRow, Row, Text } from '@/components/ui';
import type { PersonFigures } from '@/core/logic/figures';
import { lastDayAboard } from '@/core/logic/roster';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';

export function PersonRow({ figures }: { figures: PersonFigures }): ReactNode {
  const { t } = useTranslation();
  const { decimal, dayRange } = useFormats();
  const { money } = useMoney();
  const { snapshot, paths } = useOpenPurse();
  const { person, owedOnRounds, paidAhead } = figures;
  const { id, name, share, joinDate, household } = person;

  const lastDay = lastDayAboard(person, snapshot.purse);
  const partOfVoyage = joinDate > snapshot.purse.startDate || lastDay < snapshot.purse.endDate;
  const facts = [
    share === 1 ? t('people.fullShare') : t('people.partShare', { share: decimal(share) }),
    partOfVoyage && dayRange(joinDate, lastDay),
    household,
  ];
  const detail = (
    <>
      <Text variant="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {owedOnRounds > 0 && (
        <Text variant="label" tone="warning">
          {t('people.roundDue', { amount: money(owedOnRounds) })}
        </Text>
      )}
      {paidAhead > 0 && (
        <Text variant="label" tone="accent">
          {t('people.paidAhead', { amount: money(paidAhead) })}
        </Text>
      )}
    </>
  );

  return (
    <Row gap="none">
      <Column grow>
        <ListRow
          testID={`person-${name}`}
          title={name}
          detail={detail}
          leading={<PersonAvatar person={person} />}
          onPress={() => router.navigate(paths.statement(id))}
        />
      </Column>
      <IconButton
        icon="create-outline"
        tone="muted"
        label={t('people.edit', { name })}
        onPress={() => router.navigate(paths.person(id))}
      />
    </Row>
  );
}
