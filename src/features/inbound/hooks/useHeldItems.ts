import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { InboundExpense } from '@/core/models/inbound';
import { heldItems } from '@/store/arrivals';
import { useDevice } from '@/store/deviceContext';

/** Received expenses that have no purse yet. */
export function useHeldItems(): UseQueryResult<InboundExpense[]> {
  const { files } = useDevice();
  return useQuery({
    queryKey: ['heldItems'],
    queryFn: () => heldItems(files),
    networkMode: 'always',
    gcTime: 0,
    retry: false,
  });
}
