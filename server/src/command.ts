import { readSettings, type Settings } from './settings';

/** Runs an entry point with its settings. A failure ends the process with one line. */
export async function runCommand(
  command: (settings: Settings) => Promise<unknown>,
  defaults: Record<string, string> = {},
): Promise<void> {
  try {
    await command(readSettings({ ...defaults, ...process.env }));
  } catch (error) {
    console.error(`The relay cannot start: ${(error as Error).message}`);
    process.exit(1);
  }
}
