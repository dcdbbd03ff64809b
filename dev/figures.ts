import { readBackup } from '@/core/backup/readBackup';
import { backupProblemText } from '@/features/backup/backupProblemText';
import { createTranslator } from '@/i18n/translator';
import { diskFile } from './diskFile';
import { summarizeFigures } from './figureSummary';

function refuse(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function printFigures(paths: string[]): Promise<void> {
  if (paths.length === 0) refuse('Usage: npm run -s figures -- BACKUP_FILE...');
  for (const path of paths) {
    try {
      const backup = await readBackup(await diskFile(path));
      if (backup.ok) console.log(JSON.stringify(summarizeFigures(backup.value.snapshot)));
      else refuse(`${path}: ${backupProblemText(createTranslator('en').t, backup.problem)}`);
    } catch (error) {
      refuse(`${path}: ${(error as Error).message}`);
    }
  }
}

void printFigures(process.argv.slice(2));
