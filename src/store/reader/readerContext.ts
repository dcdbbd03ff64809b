import { useStore, type StoreApi } from 'zustand';
import { requiredContext } from '@/store/requiredContext';
import type { ReaderState } from './readerStore';

const [ReaderContext, useReaderStore] = requiredContext<StoreApi<ReaderState>>('the reader store');
export { ReaderContext };

export function useReader<Part>(select: (state: ReaderState) => Part): Part {
  return useStore(useReaderStore(), select);
}

/** Who the reader said they are, while the purse still has that person. */
export function useOwnPersonId(): string | undefined {
  return useReader(({ copy, personId }) => copy?.snapshot.people.find(({ id }) => id === personId))
    ?.id;
}
