export { redirectSystemPath } from '@/features/reader/crewPaths';
