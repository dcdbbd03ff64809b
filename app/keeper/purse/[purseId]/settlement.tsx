export { SettlementScreen as default } from '@/features/settle/screens/SettlementScreen';
