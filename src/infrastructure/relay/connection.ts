import NetInfo from '@react-native-community/netinfo';
import type { DeviceServices } from '@/core/interfaces/services';

// Left on, the check calls a third party every minute. The relay's own answers tell enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection: DeviceServices['watchConnection'] = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
