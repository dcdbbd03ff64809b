import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useToast } from '@/components/ui';
import { useReader } from '@/store/reader/readerContext';
import type { RefreshProblem } from '@/store/reader/readerStore';

const EVERY_MS = 60_000;

export interface Refresh {
  /** Why the copy may be behind the bookkeeper's. */
  problem: RefreshProblem | undefined;
  /** Only for a refresh that the user asked for. */
  busy: boolean;
  now(): Promise<void>;
}

/** Refreshes on opening, on coming back to the app or online, and every minute while it is in view. */
export function useRefresh(lookupId: string): Refresh {
  const { t } = useTranslation();
  const toast = useToast();
  const refresh = useReader((state) => state.refresh);
  const gone = useReader((state) => state.gone);
  const [busy, setBusy] = useState(false);

  const { data: outcome, refetch } = useQuery({
    queryKey: ['followed-purse', lookupId],
    queryFn: refresh,
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
    refetchInterval: gone ? false : EVERY_MS,
    gcTime: 0,
  });

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => watching.remove();
  }, [refetch]);

  const failure = outcome?.ok === false ? outcome.problem.code : undefined;
  return {
    problem: gone ? 'notFound' : failure,
    busy,
    async now() {
      setBusy(true);
      const { data } = await refetch();
      setBusy(false);
      if (data?.ok) toast(t('reader.upToDate'));
    },
  };
}
