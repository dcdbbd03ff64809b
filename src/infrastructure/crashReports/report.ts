// The setting is inlined, so without it the bundler never sees this import.
export const loadSentry = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? (): Promise<typeof import('./sentry')> => import('./sentry')
  : null;

export function report(error: unknown, handled = true): void {
  loadSentry?.()
    .then(({ send }) => send(error, handled))
    // Reporting this failure would fail in the same way.
    .catch(() => undefined);
}
