import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOpenPurse } from '@/store/openPurse';

/** A stored photo's JPEG, or null when there is no such file. */
export function usePhoto(photoId: string | null): UseQueryResult<Uint8Array | null> {
  const { loadPhoto, snapshot } = useOpenPurse();
  return useQuery({
    queryKey: ['photo', snapshot.purse.id, photoId],
    queryFn: async () => (photoId ? loadPhoto(photoId) : null),
    // Most photos are on the device, so being offline must not pause the read.
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: 0,
    retry: false,
  });
}
