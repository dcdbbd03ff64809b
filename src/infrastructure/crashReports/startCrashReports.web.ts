import type { CrashReports } from '@/core/interfaces/crashReports';
import { report } from './report';

/** A page outlives its errors, so the SDK is loaded only once there is one. */
export function startCrashReports(): CrashReports {
  window.addEventListener('error', ({ error }) => error && report(error, false));
  window.addEventListener('unhandledrejection', ({ reason }) => report(reason, false));
  return { report };
}
