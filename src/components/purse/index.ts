export { BelowTheFold } from './BelowTheFold';
export { personChoice, useMethodChoices } from './choices';
export { CATEGORY_ICONS, KIND_ICONS, MONEY_ICONS } from './icons';
export { Money, useMoney } from './Money';
export { PersonAvatar } from './PersonAvatar';
export { PurseChromeContext, type PurseChrome } from './purseChrome';
export { PurseScreen, PurseTab } from './PurseScreen';
export { ShortPocket } from './ShortPocket';
export { WhoIsAboard } from './WhoIsAboard';
