import type { CrashReports } from '@/core/interfaces/crashReports';
import { loadSentry, report } from './report';

/** An uncaught error ends a phone app, so the SDK has to be running before there is one. */
export function startCrashReports(): CrashReports {
  void loadSentry?.();
  return { report };
}
