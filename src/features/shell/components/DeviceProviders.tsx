import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ICON_FONT } from '@/components/ui';
import type { DeviceServices } from '@/core/interfaces/services';
import { WithPreferences } from '@/features/settings/components/WithPreferences';
import { DeviceContext, PreferencesContext } from '@/store/deviceContext';
import { createPreferencesStore } from '@/store/preferencesStore';
import { FONTS } from '@/theme';

interface Props {
  services: DeviceServices;
  children: ReactNode;
}

/** What every screen of both builds relies on. */
export function DeviceProviders({ services, children }: Props): ReactNode {
  const [preferences] = useState(() => createPreferencesStore(services.settings));
  // Ahead of the first screen, which would otherwise be drawn again when the fonts arrive.
  useEffect(() => void loadAsync({ ...FONTS, ...ICON_FONT }).catch(() => undefined), []);

  return (
    <DeviceContext value={services}>
      <PreferencesContext value={preferences}>
        <WithPreferences>{children}</WithPreferences>
      </PreferencesContext>
    </DeviceContext>
  );
}
