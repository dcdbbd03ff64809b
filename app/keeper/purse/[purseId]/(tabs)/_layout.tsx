export { PurseTabs as default } from '@/features/shell/screens/PurseTabs';
