export { ReceiveScreen as default } from '@/features/inbound/screens/ReceiveScreen';
