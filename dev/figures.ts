import { readFileSync } from 'node:fs';
import { readBackup } from '@/core/backup/readBackup';
import { createTranslator, problemText } from '@/i18n/translator';
import { summarizeFigures } from './figureSummary';

function refuse(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const files = process.argv.slice(2);
if (files.length === 0) refuse('Usage: npm run -s figures -- BACKUP_FILE...');

for (const file of files) {
  try {
    const backup = readBackup(readFileSync(file));
    if (backup.ok) console.log(JSON.stringify(summarizeFigures(backup.value.snapshot)));
    else refuse(`${file}: ${problemText(createTranslator('en').t, backup.problem)}`);
  } catch (error) {
    refuse(`${file}: ${(error as Error).message}`);
  }
}
