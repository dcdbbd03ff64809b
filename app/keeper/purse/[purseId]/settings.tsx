export { PurseSettingsScreen as default } from '@/features/purses/screens/PurseSettingsScreen';
