export { SummaryScreen as default } from '@/features/reader/screens/SummaryScreen';
