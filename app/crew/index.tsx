export { StartScreen as default } from '@/features/reader/screens/StartScreen';
