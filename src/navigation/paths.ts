import type { Entry, EntryKind } from '@/core/models/entry';

export const SAMPLE_ID = 'sample';

const FORM_OF: Record<EntryKind, string> = {
  round: 'round',
  payment: 'payments',
  expense: 'expense',
  reimbursement: 'reimburse',
  transfer: 'move-money',
  moneyBack: 'money-back',
  settlement: 'settlement',
  cashCount: 'count-cash',
};

/** The addresses of a purse's screens below its own. */
export class PursePaths {
  constructor(readonly home: string) {}

  private to(screen: string, params: Record<string, string | number | undefined> = {}): string {
    const query = Object.entries(params).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    );
    return `${this.home}/${screen}${query.length > 0 ? `?${query.join('&')}` : ''}`;
  }

  ledger = (): string => this.to('ledger');
  crew = (): string => this.to('crew');
  budget = (): string => this.to('budget');
  settle = (): string => this.to('settle');

  entry = (entryId: string): string => this.to(`entry/${entryId}`);
  receipt = (photoId: string): string => this.to(`receipt/${photoId}`);
  statement = (personId: string): string => this.to(`statement/${personId}`);

  addPeople = (): string => this.to('add-people');
  person = (personId: string): string => this.to(`person/${personId}`);
  expense = (params?: { inboundId?: string }): string => this.to(FORM_OF.expense, params);
  payments = (params?: { personId?: string; roundId?: string }): string =>
    this.to(FORM_OF.payment, params);
  round = (params?: { perShare?: number }): string => this.to(FORM_OF.round, params);
  reimburse = (expenseId: string): string => this.to(FORM_OF.reimbursement, { expenseId });
  moneyBack = (expenseId: string): string => this.to(FORM_OF.moneyBack, { expenseId });
  moveMoney = (): string => this.to(FORM_OF.transfer);
  countCash = (): string => this.to(FORM_OF.cashCount);
  settlement = (personId: string): string => this.to(FORM_OF.settlement, { personId });
  householdSettlement = (memberId: string): string =>
    this.to(FORM_OF.settlement, { householdOf: memberId });
  strike = (entryId: string): string => this.to(`strike/${entryId}`);
  /** The entry's own form, prefilled. */
  correct = (entry: Entry): string => this.to(FORM_OF[entry.kind], { corrects: entry.id });

  send = (entryId: string): string => this.to(`send/${entryId}`);
  share = (): string => this.to('share');
  inbound = (): string => this.to('inbound');
  export = (): string => this.to('export');
  settings = (): string => this.to('settings');
}

export const keeperPaths = (purseId: string): PursePaths => new PursePaths(`/purse/${purseId}`);
