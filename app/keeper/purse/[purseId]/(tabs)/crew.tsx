export { CrewScreen as default } from '@/features/people/screens/CrewScreen';
