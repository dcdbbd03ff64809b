export { LedgerScreen as default } from '@/features/ledger/screens/LedgerScreen';
