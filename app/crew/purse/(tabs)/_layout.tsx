export { CrewTabs as default } from '@/features/reader/screens/CrewTabs';
