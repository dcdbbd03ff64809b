import { KeeperCrashScreen } from '@/features/shell/screens/KeeperCrashScreen';

export { KeeperLayout as default } from '@/features/shell/screens/KeeperLayout';
export const ErrorBoundary = KeeperCrashScreen;
export const unstable_settings = { screenErrorBoundary: KeeperCrashScreen };
