export interface CrashReports {
  /** Never throws or waits, and does nothing in a build without a collector. */
  report(error: unknown): void;
}
