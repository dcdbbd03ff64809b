import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

function backThroughRouter(event: NavigateEvent): void {
  const isBack = event.destination.index < (navigation.currentEntry?.index ?? 0);
  if (event.navigationType !== 'traverse' || !event.userInitiated || !isBack) return;
  if (!event.cancelable || event.defaultPrevented || !router.canGoBack()) return;
  event.preventDefault();
  router.back();
}

/** The browser's Back, reload and close would drop unsaved input without the router's question. */
export function useBrowserExitGuard(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return undefined;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener('navigate', backThroughRouter, options);
    return () => listening.abort();
  }, [unsaved]);
}

/** Enter in one of this screen's fields. On a touch screen it only puts the keyboard away. */
export function useEnterKey(onEnter: () => void): void {
  const screen = useNavigation();
  const onKey = useEffectEvent(({ key, target, isComposing, repeat }: KeyboardEvent) => {
    if (key !== 'Enter' || isComposing || repeat || !screen.isFocused()) return;
    const inField = target instanceof HTMLInputElement && !target.closest('[role=dialog]');
    if (inField && !matchMedia('(pointer: coarse)').matches) onEnter();
  });
  useEffect(() => {
    // Captured, because a TextInput keeps its key presses to itself.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, []);
}
