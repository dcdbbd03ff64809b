export { KeeperCrashScreen as ErrorBoundary } from '@/features/shell/screens/KeeperCrashScreen';
export { PurseLayout as default } from '@/features/shell/screens/PurseLayout';
