export { ShareScreen as default } from '@/features/sharing/screens/ShareScreen';
