export { KeeperEntryScreen as default } from '@/features/ledger/screens/KeeperScreens';
