import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { PurseScreen } from '@/components/purse';
import { EmptyState, ListCard, Section, Text } from '@/components/ui';
import { reopenInbound } from '@/core/actions/inbound';
import type { InboundExpense } from '@/core/models/inbound';
import { useOpenPurse } from '@/store/openPurse';
import { BringIn } from '../components/BringIn';
import { HeldNotice } from '../components/HeldNotice';
import { ItemRow } from '../components/ItemRow';
import { PendingCard } from '../components/PendingCard';

// Each waiting item decodes its photo.
const MOST_PENDING = 10;
const MOST_HANDLED = 30;

export function InboundScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths, perform } = useOpenPurse();
  const { save, problem } = useSaving();
  const latestFirst = [...snapshot.inbound].reverse();
  const pending = latestFirst.filter(({ status }) => status === 'pending');
  const handled = latestFirst.filter(({ status }) => status !== 'pending');

  function open({ id, expenseId }: InboundExpense): void {
    if (expenseId) router.navigate(paths.entry(expenseId));
    else if (perform) void save(() => perform(reopenInbound(id)), t('inbound.reopened'));
  }

  return (
    <PurseScreen title={t('inbound.title')}>
      {perform && <HeldNotice />}
      {pending.length === 0 ? (
        <EmptyState
          icon="file-tray-outline"
          title={t('inbound.empty.title')}
          message={t('inbound.empty.message')}
        />
      ) : (
        <Text tone="muted">{t('inbound.intro')}</Text>
      )}
      {pending.slice(0, MOST_PENDING).map((item) => (
        <PendingCard key={item.id} item={item} />
      ))}
      {pending.length > MOST_PENDING && (
        <Text tone="muted" align="center">
          {t('inbound.more', { count: pending.length - MOST_PENDING })}
        </Text>
      )}
      <BringIn />
      {handled.length > 0 && (
        <Section title={t('inbound.handled')}>
          <ProblemBanner problem={problem} />
          <ListCard>
            {handled.slice(0, MOST_HANDLED).map((item) => (
              <ItemRow key={item.id} item={item} onPress={() => open(item)} />
            ))}
          </ListCard>
        </Section>
      )}
    </PurseScreen>
  );
}
