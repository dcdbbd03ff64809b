export { KeeperLayout as default } from '@/features/shell/screens/KeeperLayout';
