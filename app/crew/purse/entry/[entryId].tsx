export { EntryScreen as default } from '@/features/ledger/screens/EntryScreen';
