export { NameScreen as default } from '@/features/reader/screens/NameScreen';
