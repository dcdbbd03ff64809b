export { FollowedLayout as default } from '@/features/reader/screens/FollowedLayout';
