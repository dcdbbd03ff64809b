export { ReimburseScreen as default } from '@/features/expenses/screens/FollowUpScreens';
