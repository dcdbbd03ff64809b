export { PurseLayout as default } from '@/features/shell/screens/PurseLayout';
