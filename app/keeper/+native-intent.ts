export { redirectSystemPath } from '@/features/inbound/systemPaths';
