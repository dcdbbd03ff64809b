export const LIMITS = {
  /** Minor units. With `purseTotal`, this keeps every sum an exact JavaScript number. */
  amount: 1e12,
  purseTotal: 1e15,
  voyageDays: 1000,
  people: 100,
  entries: 50_000,
  notes: 5000,
  inbound: 5000,
  nameLength: 80,
  textLength: 500,
  quantity: 1_000_000,
  percent: 100,
  extraMouths: 100,
} as const;
