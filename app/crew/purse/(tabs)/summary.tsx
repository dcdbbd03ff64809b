import { followedScreen } from '@/features/reader/followedScreen';

export default followedScreen('SummaryScreen');
