import type { Budget, BudgetLine } from '@/core/models/budget';
import type { BudgetCategory } from '@/core/models/category';
import type { Person } from '@/core/models/person';
import type { Day } from '@/core/models/primitives';
import type { Purse } from '@/core/models/purse';

/** Ids that are the same on every launch, so that a sample screen survives a reload. */
export function steadyIds(series: 0 | 1): () => string {
  let used = 0;
  return () => `5a3b1e0${series}-0000-4000-8000-${String((used += 1)).padStart(12, '0')}`;
}

export const nextId = steadyIds(0);

export const june = (day: number): Day => `2026-06-${String(day).padStart(2, '0')}`;

export const purse: Omit<Purse, 'name'> = {
  id: nextId(),
  currency: 'EUR',
  startDate: june(13),
  endDate: june(26),
  createdAt: '2026-05-20T18:00:00Z',
};

const person = (name: string, details: Partial<Person> = {}): Person => ({
  id: nextId(),
  name,
  share: 1,
  joinDate: purse.startDate,
  leaveDate: null,
  household: null,
  ...details,
});

export const crew = {
  maren: person('Maren Holt'),
  jonas: person('Jonas Holt'),
  pia: person('Pia Holt', { share: 0.5 }),
  amara: person('Amara Okafor'),
  luca: person('Luca Ferri'),
  sofie: person('Sofie de Wit', { leaveDate: june(20) }),
  tomas: person('Tomás Rey', { joinDate: june(16) }),
};

const line = (category: BudgetCategory, details: Partial<BudgetLine>): BudgetLine => ({
  category,
  quantity: null,
  rate: null,
  percent: null,
  ...details,
});

export const budgetWithDockNights = (dockNights: number): Budget => ({
  extraMouths: 1,
  meterStart: 1240,
  meterEnd: 1272,
  lines: [
    line('breakfast', { rate: 300 }),
    line('lunch', { rate: 450 }),
    line('dinner', { rate: 700, quantity: 60 }),
    line('ashore', { rate: 2800, quantity: 28 }),
    line('fuel', { rate: 850 }),
    line('mooring', { rate: 2000 }),
    line('dockage', { rate: 9000, quantity: dockNights }),
    line('waterIce', { rate: 800 }),
    line('fees', { rate: 14_000 }),
    line('tip', { percent: 10 }),
    line('contingency', { percent: 5 }),
  ],
});
