import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaving } from '@/components/form';
import { receiveInbound } from '@/core/actions/inbound';
import type { InboundExpense } from '@/core/models/inbound';
import { done, type Result } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';
import { keeperPaths } from '@/navigation/paths';
import { heldPhotos, letGo } from '@/store/arrivals';
import { useKeeperServices, usePurseStore } from '@/store/keeperContext';
import { takeIn, type Refusal } from '../receiving';
import type { ReceiveParams } from '../systemPaths';
import { useHeldItems } from './useHeldItems';

interface Receiving {
  /** Null while something is being read. */
  waiting: InboundExpense[] | null;
  refusals: Refusal[];
  deliver(items: InboundExpense[], purseId: string): Promise<void>;
  discard(item: InboundExpense): Promise<void>;
}

/** Takes in what the address brings. With one purse there is nothing to ask, so it goes there. */
export function useReceiving(params: ReceiveParams): Receiving {
  const { t } = useTranslation();
  const services = useKeeperServices();
  const { files } = services;
  const store = usePurseStore();
  const { data, error, refetch } = useHeldItems();
  const { save, problem } = useSaving();
  const [refused, setRefused] = useState<Refusal[] | null>(null);

  async function move(items: InboundExpense[], purseId: string): Promise<Result> {
    for (const item of items) {
      const photos = await heldPhotos(files, item);
      const saved = await store.getState().perform(purseId, receiveInbound(item), photos);
      if (!saved.ok) return saved;
      await letGo(files, item);
    }
    return done;
  }

  const deliver: Receiving['deliver'] = async (items, purseId) => {
    const moved = await save(
      () => move(items, purseId).catch(storageFailure),
      t('inbound.received'),
    );
    const left = await refetch();
    if (moved && left.data?.length === 0) router.replace(keeperPaths(purseId).inbound());
  };

  const discard: Receiving['discard'] = async (item) => {
    await save(
      () => letGo(files, item).then(() => done, storageFailure),
      t('inbound.receive.discarded'),
    );
    await refetch();
  };

  const receive = useEffectEvent(async (): Promise<Refusal[]> => {
    if (Object.keys(params).length === 0) return [];
    const refusals = await takeIn(services, params);
    await store.getState().loadListings();
    const { listings } = store.getState();
    const [only, second] = listings?.ok ? listings.value : [];
    const items = (await refetch()).data;
    if (items && only && !second && refusals.length === 0) await deliver(items, only.id);
    return refusals;
  });
  useEffect(() => void receive().then(setRefused), []);

  const failure = problem ?? (error && storageFailure(error).problem);
  return {
    waiting: refused && (error ? [] : (data ?? null)),
    refusals: [...(refused ?? []), ...(failure ? [failure] : [])],
    deliver,
    discard,
  };
}
