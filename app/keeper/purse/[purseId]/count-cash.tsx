export { CountCashScreen as default } from '@/features/cash/screens/CountCashScreen';
