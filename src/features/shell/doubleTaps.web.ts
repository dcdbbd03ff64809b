import { useEffect } from 'react';

/** A browser changes screens at once, so a double tap's second half would hit what lay beneath. */
export function useDoubleTapGuard(): void {
  useEffect(() => {
    let first: Element | null = null;

    function onClick(event: MouseEvent): void {
      const control = (event.target as Element).closest('[tabindex], input, textarea');
      if (event.detail !== 2) first = control;
      else if (control !== first) event.stopPropagation();
    }

    document.addEventListener('click', onClick, true);
    return () => document.removeEventListener('click', onClick, true);
  }, []);
}
