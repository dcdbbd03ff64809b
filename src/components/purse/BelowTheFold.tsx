import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { DelayedPurseContext, useOpenPurse } from '@/store/openPurse';

/** Draws its children, at first and after each change, once the rest of the screen is up. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const purse = useOpenPurse();
  const latest = useMemo(() => ({ purse, children }), [purse, children]);
  const shown = useDeferredValue<typeof latest | null>(latest, null);
  return shown && <DelayedPurseContext value={shown.purse}>{shown.children}</DelayedPurseContext>;
}
