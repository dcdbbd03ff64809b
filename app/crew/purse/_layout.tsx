export { CrewCrashScreen as ErrorBoundary } from '@/features/shell/screens/CrewCrashScreen';
export { FollowedLayout as default } from '@/features/reader/screens/FollowedLayout';
