export { KeeperLedgerScreen as default } from '@/features/ledger/screens/KeeperScreens';
