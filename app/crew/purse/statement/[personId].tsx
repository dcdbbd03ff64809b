export { StatementScreen as default } from '@/features/statement/screens/StatementScreen';
