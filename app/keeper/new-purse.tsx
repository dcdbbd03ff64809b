export { NewPurseScreen as default } from '@/features/purses/screens/NewPurseScreen';
