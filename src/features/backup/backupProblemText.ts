import type { TFunction } from 'i18next';
import type { BackupProblem, FileProblemCode } from '@/core/backup/format';
import { backup } from '@/i18n/en/backup';
import { problemText } from '@/i18n/translator';

const isAboutTheFile = (code: string): code is FileProblemCode => code in backup.problems;

export const backupProblemText = (t: TFunction, { code, values }: BackupProblem): string =>
  isAboutTheFile(code)
    ? t(`backup.problems.${code}`, { replace: values ?? {} })
    : problemText(t, { code, values });
