import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keeperPaths, SAMPLE_ID } from '@/navigation/paths';
import { DeviceContext } from '@/store/deviceContext';
import { localNoon } from '@/core/logic/days';
import { useKeeperServices } from '@/store/keeperContext';
import { OpenPurseContext, type OpenPurse } from '@/store/openPurse';
// JPEGs under another ending, because Android packs images as drawables, whose bytes are not readable.
import fuel from '../receipts/fuel.receipt';
import marina from '../receipts/marina.receipt';
import supermarket from '../receipts/supermarket.receipt';
import taverna from '../receipts/taverna.receipt';
import { SAMPLE_PHOTOS, SAMPLE_TODAY, sampleVoyage } from '../voyage/sampleVoyage';

const ASSETS = new Map([
  [SAMPLE_PHOTOS.supermarket.id, supermarket],
  [SAMPLE_PHOTOS.marina.id, marina],
  [SAMPLE_PHOTOS.taverna.id, taverna],
  [SAMPLE_PHOTOS.fuel.id, fuel],
]);

/** Hands the screens below a voyage that exists only in memory, with no way to change it. */
export function SamplePurse({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useKeeperServices();
  const midVoyage = useMemo(
    () => ({ ...services, now: () => localNoon(SAMPLE_TODAY) }),
    [services],
  );
  const purse = useMemo<OpenPurse>(
    () => ({
      viewer: 'sample',
      snapshot: sampleVoyage(t),
      paths: keeperPaths(SAMPLE_ID),
      async loadPhoto(photoId) {
        const asset = ASSETS.get(photoId);
        return asset === undefined ? null : services.readAsset(asset);
      },
    }),
    [services, t],
  );
  return (
    <DeviceContext value={midVoyage}>
      <OpenPurseContext value={purse}>{children}</OpenPurseContext>
    </DeviceContext>
  );
}
