export { SendScreen as default } from '@/features/inbound/screens/SendScreen';
