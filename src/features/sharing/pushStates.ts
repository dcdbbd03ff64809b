import type { IconName, Tone } from '@/components/ui';
import type { PushState } from '@/store/sharing/shareStatus';

const ALERT = { icon: 'alert-circle-outline', tone: 'danger' } as const;

export const PUSH_STATE_LOOKS: Record<PushState, { icon: IconName; tone: Tone }> = {
  off: { icon: 'cloud-outline', tone: 'muted' },
  upToDate: { icon: 'cloud-done-outline', tone: 'accent' },
  sending: { icon: 'cloud-upload-outline', tone: 'plain' },
  waiting: { icon: 'cloud-offline-outline', tone: 'warning' },
  codeRefused: ALERT,
  tooLarge: ALERT,
  keysLost: ALERT,
  unreadable: ALERT,
};

export const isUnderWay = (state: PushState): state is 'upToDate' | 'sending' | 'waiting' =>
  state === 'upToDate' || state === 'sending' || state === 'waiting';

export const isHeldUp = (state: PushState): boolean =>
  state !== 'off' && state !== 'upToDate' && state !== 'sending';

export const needsNewCode = (state: PushState): boolean =>
  state === 'codeRefused' || state === 'keysLost';
