import { execFileSync, spawnSync } from 'node:child_process';
import { aSnapshot } from '@test/factories';
import { WORKED_VOYAGES, workedVoyage } from '@test/voyages';
import { summarizeFigures } from '../../../../dev/figureSummary';

test.each(WORKED_VOYAGES)('%s gives its figures exactly', (name) => {
  const { backup, figures } = workedVoyage(name);
  expect(summarizeFigures(aSnapshot(backup))).toEqual(figures);
});

describe('the figures command', () => {
  const command = ['run', '-s', 'figures', '--'];

  test('prints a line for each backup', () => {
    const voyages = WORKED_VOYAGES.map(workedVoyage);
    const output = execFileSync('npm', [...command, ...voyages.map(({ path }) => path)]);
    const lines = String(output).trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toEqual(voyages.map(({ figures }) => figures));
  });

  test('names the cause for a file that the app would refuse', () => {
    const run = spawnSync('npm', [...command, 'package.json'], { encoding: 'utf8' });
    expect(run).toMatchObject({ status: 1, stdout: '' });
    expect(run.stderr).toMatch(/not a Kittiwake backup/);
  });
});
