/** Registers the service worker that the web export generates. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    // A private window may refuse, and the app then works while there is a connection.
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  });
}
