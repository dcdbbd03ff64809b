export { CodeScreen as default } from '@/features/reader/screens/CodeScreen';
