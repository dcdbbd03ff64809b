import { useMemo } from 'react';
import { useDevice } from '@/store/deviceContext';
import { draftFiles, type DraftFiles } from '@/store/draftFiles';
import { useOpenPurse } from '@/store/openPurse';

/** Null in the sample, which writes nothing. */
export function useDraftFiles(): DraftFiles | null {
  const { files } = useDevice();
  const { snapshot, viewer } = useOpenPurse();
  const purseId = snapshot.purse.id;
  return useMemo(
    () => (viewer === 'keeper' ? draftFiles(files, purseId) : null),
    [files, purseId, viewer],
  );
}
