import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Card, Column, IconButton, Row, Text } from '@/components/ui';
import type { PurseListing } from '@/core/interfaces/purseRepository';
import { useFormats } from '@/i18n/LocaleProvider';
import { keeperPaths } from '@/navigation/paths';
import { size, space } from '@/theme';

const FACES_SHOWN = 6;

export function PurseCard({ listing }: { listing: PurseListing }): ReactNode {
  const { t } = useTranslation();
  const { dayRange } = useFormats();
  const { id, purse, crewNames, entryCount } = listing;
  const paths = keeperPaths(id);
  const name = purse?.name ?? t('purses.damaged');
  const more = crewNames.length - FACES_SHOWN;

  return (
    <View>
      <Card onPress={() => router.navigate(paths.home)}>
        <Column gap="none" style={styles.besideEdit}>
          <Text variant="heading">{name}</Text>
          {purse && (
            <Text variant="small" tone="muted">
              {dayRange(purse.startDate, purse.endDate, 'full')}
            </Text>
          )}
        </Column>
        {crewNames.length > 0 && (
          <Row gap="xs" wrap>
            {crewNames.slice(0, FACES_SHOWN).map((person, place) => (
              <Avatar key={place} name={person} place={place} small />
            ))}
            {more > 0 && <Text tone="muted">{t('common.moreOf', { more })}</Text>}
          </Row>
        )}
        <Row>
          <Text variant="label" tone="accent" grow>
            {t('purses.people', { count: crewNames.length })}
            {' · '}
            {t('purses.entries', { count: entryCount })}
          </Text>
          {purse && <Badge label={purse.currency} />}
        </Row>
      </Card>
      <IconButton
        icon="create-outline"
        tone="muted"
        label={t('purses.edit', { name })}
        onPress={() => router.navigate(paths.settings())}
        style={styles.edit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  besideEdit: { paddingRight: size.target - space.sm },
  edit: { position: 'absolute', top: space.xs, right: space.xs },
});
