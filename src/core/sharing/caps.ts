/** Bytes. The first three are the relay's, and count sealed sizes. */
export const CAPS = {
  ledger: 2_000_000,
  receipt: 2_000_000,
  allReceipts: 18_000_000,
  inflatedLedger: 32_000_000,
} as const;
