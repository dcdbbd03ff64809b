import { isSameArrival } from '@/core/exchange/matching';
import type { InboundExpense } from '@/core/models/inbound';
import type { Photo } from '@/core/models/receipt';
import { fail, succeed } from '@/core/result';
import { together, type Action } from './action';
import { withPhoto } from './expenses';

function changeInbound(id: string, changes: Partial<InboundExpense>): Action {
  return (snapshot) => {
    if (!snapshot.inbound.some((item) => item.id === id)) return fail('unknownEntry', { id });
    const inbound = snapshot.inbound.map((item) =>
      item.id === id ? { ...item, ...changes } : item,
    );
    return succeed({ ...snapshot, inbound });
  };
}

/** A second copy of something that is still waiting adds only a photo that the first lacked. */
export function receiveInbound(item: InboundExpense): Action {
  return (snapshot, stamp) => {
    if (snapshot.inbound.some(({ id }) => id === item.id)) return succeed(snapshot);
    const twin = snapshot.inbound.find(
      (other) => other.status === 'pending' && isSameArrival(other, item),
    );
    if (!twin) return succeed({ ...snapshot, inbound: [...snapshot.inbound, item] });
    if (twin.photoId || !item.photoId) return succeed(snapshot);
    return changeInbound(twin.id, { photoId: item.photoId })(snapshot, stamp);
  };
}

/** The item lets go of its photo, so attach that to the expense in the same save to keep it. */
export const closeInbound = (id: string, status: 'linked' | 'added', expenseId: string): Action =>
  changeInbound(id, { status, expenseId, photoId: null });

export const linkInbound = (id: string, expenseId: string, photo: Photo | null): Action =>
  together(withPhoto(expenseId, photo), closeInbound(id, 'linked', expenseId));

export const dismissInbound = (id: string): Action => changeInbound(id, { status: 'dismissed' });

export const reopenInbound = (id: string): Action => changeInbound(id, { status: 'pending' });
