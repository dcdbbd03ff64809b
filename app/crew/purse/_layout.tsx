import { followedScreen } from '@/features/reader/followedScreen';

export { CrewCrashScreen as ErrorBoundary } from '@/features/shell/screens/CrewCrashScreen';
export default followedScreen('FollowedLayout');
