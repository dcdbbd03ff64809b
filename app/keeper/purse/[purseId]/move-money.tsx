export { MoveMoneyScreen as default } from '@/features/cash/screens/MoveMoneyScreen';
