export { MoneyBackScreen as default } from '@/features/expenses/screens/FollowUpScreens';
