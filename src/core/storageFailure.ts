import { fail, type Failure } from './result';

/** Names the cause of an error thrown by SQLite or by a file system. */
export function storageFailure(error: unknown): Failure {
  const text = String(error);
  if (/disk is full|quota|no space|out of space|enough space|ENOSPC/i.test(text)) {
    return fail('storageFull');
  }
  // A browser gives the database file to one tab at a time.
  if (/access handle|NoModificationAllowed|Invalid VFS state/i.test(text)) {
    return fail('databaseInUse');
  }
  return fail('storageFailed');
}
