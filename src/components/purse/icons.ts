import type { IconName } from '@/components/ui';
import type { Category } from '@/core/models/category';
import type { EntryKind, Method } from '@/core/models/entry';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  provisions: 'cart-outline',
  breakfast: 'cafe-outline',
  lunch: 'fast-food-outline',
  dinner: 'fish-outline',
  ashore: 'restaurant-outline',
  fuel: 'speedometer-outline',
  mooring: 'help-buoy-outline',
  dockage: 'boat-outline',
  waterIce: 'water-outline',
  fees: 'document-text-outline',
  tip: 'heart-outline',
  contingency: 'ellipsis-horizontal-circle-outline',
};

export const KIND_ICONS: Record<EntryKind, IconName> = {
  round: 'megaphone-outline',
  payment: 'enter-outline',
  expense: 'receipt-outline',
  reimbursement: 'return-up-forward-outline',
  transfer: 'swap-horizontal-outline',
  moneyBack: 'return-down-back-outline',
  settlement: 'checkmark-done-outline',
  cashCount: 'calculator-outline',
};

export const MONEY_ICONS: Record<Method | 'electronic', IconName> = {
  cash: 'cash-outline',
  app: 'phone-portrait-outline',
  card: 'card-outline',
  electronic: 'card-outline',
};
