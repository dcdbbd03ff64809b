import { statSync } from 'node:fs';
import { join } from 'node:path';
import { figuresOf } from '@/core/logic/figures';
import { entrySchema } from '@/core/models/entry';
import { createTranslator } from '@/i18n/translator';
import { SAMPLE_PHOTOS, sampleVoyage } from '../voyage/sampleVoyage';

const sample = sampleVoyage(createTranslator('en').t);

test('the sample shows all that a voyage can hold', () => {
  const { purse, people, entries, strikes, notes, inbound } = sample;
  expect(people).toHaveLength(7);
  expect(people.filter(({ joinDate }) => joinDate > purse.startDate)).toHaveLength(1);
  expect(people.filter(({ share }) => share === 0.5)).toHaveLength(1);
  expect(new Set(entries.map(({ kind }) => kind)).size).toBe(entrySchema.options.length);
  expect(figuresOf(sample).rounds.map(({ round }) => round.reason)).toEqual([
    'opening',
    'budgetChange',
    'topUp',
  ]);
  expect([strikes.length, notes.length]).toEqual([1, 1]);
  expect(inbound).toMatchObject([{ status: 'pending' }]);
});

test('its bookkeeper never spends money that the purse does not have', () => {
  for (let length = 1; length <= sample.entries.length; length += 1) {
    const { cash, electronic } = figuresOf({ ...sample, entries: sample.entries.slice(0, length) });
    expect(Math.min(cash, electronic)).toBeGreaterThanOrEqual(0);
  }
});

test.each(Object.entries(SAMPLE_PHOTOS))('the %s receipt has its stated size', (name, { size }) => {
  expect(statSync(join(__dirname, `../receipts/${name}.receipt`)).size).toBe(size);
});
