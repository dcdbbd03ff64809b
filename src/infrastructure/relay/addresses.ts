import { readAddress } from '@/core/sharing/address';
import { pageOrigin } from './pageOrigin';

// The relay serves the crew's web build, which therefore needs no setting.
const servedBy = process.env.EXPO_PUBLIC_APP === 'crew' ? pageOrigin : undefined;

export const relayUrl = readAddress(process.env.EXPO_PUBLIC_RELAY_URL || servedBy, __DEV__);

export const crewUrl = readAddress(process.env.EXPO_PUBLIC_CREW_URL, __DEV__) ?? relayUrl;
