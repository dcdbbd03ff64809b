import { CrewCrashScreen } from '@/features/shell/screens/CrewCrashScreen';

export { AppFrame as default } from '@/features/shell/components/AppFrame';
export const ErrorBoundary = CrewCrashScreen;
export const unstable_settings = { screenErrorBoundary: CrewCrashScreen };
