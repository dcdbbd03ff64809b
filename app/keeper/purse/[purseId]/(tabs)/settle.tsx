export { SettleScreen as default } from '@/features/settle/screens/SettleScreen';
