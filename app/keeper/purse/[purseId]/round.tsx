export { RoundScreen as default } from '@/features/rounds/screens/RoundScreen';
