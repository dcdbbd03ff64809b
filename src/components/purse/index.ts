export { BelowTheFold } from './BelowTheFold';
export { CATEGORY_ICONS, KIND_ICONS, MONEY_ICONS } from './icons';
export { Money, useMoney } from './Money';
export { PersonAvatar } from './PersonAvatar';
export { PurseChromeContext, type PurseChrome } from './purseChrome';
export { PurseScreen, PurseTab } from './PurseScreen';
export { WhoIsAboard } from './WhoIsAboard';
