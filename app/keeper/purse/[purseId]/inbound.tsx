export { InboundScreen as default } from '@/features/inbound/screens/InboundScreen';
