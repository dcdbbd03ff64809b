export { YouScreen as default } from '@/features/reader/screens/YouScreen';
