import { createStore, useStore, type StoreApi } from 'zustand';
import type { CrewServices } from '@/core/interfaces/services';
import { fail } from '@/core/result';
import { holdsNothing } from '@/store/reader/places';
import type { ReaderState } from '@/store/reader/readerStore';
import { requiredContext } from '@/store/requiredContext';
import type { screens } from './following';

/** The reader store as the code screen needs it, which works before the rest has been fetched. */
export interface Entrance extends Pick<
  ReaderState,
  'copy' | 'codeLost' | 'load' | 'lookUp' | 'follow'
> {
  loaded: boolean;
  inside: { reader: StoreApi<ReaderState>; screens: typeof screens } | null;
  /** Fetches the rest once, and again after a failure, on which it rejects. */
  enter(): Promise<ReaderState>;
}

export function createEntrance(services: CrewServices): StoreApi<Entrance> {
  return createStore<Entrance>((set) => {
    let entering: Promise<ReaderState> | undefined;

    async function fetchAndLoad(): Promise<ReaderState> {
      const { createReaderStore, screens } = await import('./following');
      const reader = createReaderStore(services);
      reader.subscribe(({ copy, codeLost }) => set({ copy, codeLost }));
      set({ inside: { reader, screens } });
      await reader.getState().load();
      return reader.getState();
    }

    const enter: Entrance['enter'] = () =>
      (entering ??= fetchAndLoad().catch((error: unknown) => {
        entering = undefined;
        throw error;
      }));

    return {
      loaded: false,
      copy: null,
      codeLost: false,
      inside: null,
      enter,
      async load() {
        // After a failure the code is asked for, and the stored copy is left as it is.
        if (!(await holdsNothing(services))) await enter().catch(() => undefined);
        set({ loaded: true });
      },
      lookUp: (code, onProgress) =>
        enter().then(
          ({ lookUp }) => lookUp(code, onProgress),
          () => fail('unreachable'),
        ),
      follow: async (copy) => (await enter()).follow(copy),
    };
  });
}

export const [EntranceContext, useEntranceStore] =
  requiredContext<StoreApi<Entrance>>('the entrance');

export function useEntrance<Part>(select: (state: Entrance) => Part): Part {
  return useStore(useEntranceStore(), select);
}
