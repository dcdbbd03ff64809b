import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Loading,
  Screen,
  Section,
  useQuestion,
} from '@/components/ui';
import type { InboundExpense } from '@/core/models/inbound';
import { useFormats } from '@/i18n/LocaleProvider';
import { problemText } from '@/i18n/translator';
import { goBack } from '@/navigation/goBack';
import { usePurses } from '@/store/keeperContext';
import { ItemRow } from '../components/ItemRow';
import { RefusalBanner } from '../components/RefusalBanner';
import { useReceiving } from '../hooks/useReceiving';
import type { ReceiveParams } from '../systemPaths';

const leave = (): void => goBack('/');

function PurseChoice({ onChoose }: { onChoose(purseId: string): void }): ReactNode {
  const { t } = useTranslation();
  const { dayRange } = useFormats();
  const listings = usePurses((state) => state.listings);
  if (!listings) return <Loading />;
  if (!listings.ok) {
    const message = problemText(t, listings.problem);
    return <Banner tone="warning" title={t('inbound.receive.kept')} message={message} />;
  }
  const purses = listings.value.flatMap(({ purse }) => purse ?? []);
  if (purses.length === 0) {
    return (
      <Banner
        title={t('inbound.receive.kept')}
        message={t('inbound.receive.noPurse')}
        actions={[{ label: t('purses.new'), onPress: () => router.navigate('/new-purse') }]}
      />
    );
  }
  return (
    <Section title={t('inbound.receive.which')}>
      <ListCard>
        {purses.map(({ id, name, startDate, endDate, currency }) => (
          <ListRow
            key={id}
            title={name}
            detail={`${dayRange(startDate, endDate, 'full')} · ${currency}`}
            leading={<IconTile name="boat-outline" />}
            chevron
            onPress={() => onChoose(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function Arrivals({ params }: { params: ReceiveParams }): ReactNode {
  const { t } = useTranslation();
  const { waiting, refusals, deliver, discard } = useReceiving(params);
  const { ask, dialog } = useQuestion();

  async function confirmDiscard(item: InboundExpense): Promise<void> {
    const confirmed = await ask({
      title: t('inbound.receive.discardTitle'),
      message: t('inbound.receive.discardMessage'),
      answers: [{ label: t('common.discard.confirm'), kind: 'danger', value: true }],
    });
    if (confirmed) await discard(item);
  }

  if (!waiting) return <Loading />;
  return (
    <>
      {refusals.map((refusal, place) => (
        <RefusalBanner key={place} refusal={refusal} />
      ))}
      {waiting.map((item) => (
        <Column key={item.id} gap="md">
          <ListCard>
            <ItemRow item={item} />
          </ListCard>
          <PurseChoice onChoose={(purseId) => void deliver([item], purseId)} />
          <Button
            kind="quiet"
            compact
            label={t('inbound.receive.discard')}
            onPress={() => void confirmDiscard(item)}
          />
        </Column>
      ))}
      {waiting.length === 0 && (
        <EmptyState
          icon="file-tray-outline"
          tone="muted"
          title={t('inbound.empty.title')}
          message={t('inbound.receive.unchanged')}
          action={{ label: t('common.done'), onPress: leave }}
        />
      )}
      {dialog}
    </>
  );
}

export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<ReceiveParams>();
  return (
    <Screen title={t('inbound.receive.title')} onBack={leave}>
      <Arrivals key={JSON.stringify(params)} params={params} />
    </Screen>
  );
}
