export { PurseListScreen as default } from '@/features/purses/screens/PurseListScreen';
