export { BudgetScreen as default } from '@/features/budget/screens/BudgetScreen';
