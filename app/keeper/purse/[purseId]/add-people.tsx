export { AddPeopleScreen as default } from '@/features/people/screens/AddPeopleScreen';
