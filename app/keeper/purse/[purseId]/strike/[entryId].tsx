export { StrikeScreen as default } from '@/features/ledger/screens/StrikeScreen';
