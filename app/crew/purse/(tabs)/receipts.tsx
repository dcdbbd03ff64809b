export { ReceiptsScreen as default } from '@/features/reader/screens/ReceiptsScreen';
