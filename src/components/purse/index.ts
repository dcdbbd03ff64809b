export { CATEGORY_ICONS, KIND_ICONS, MONEY_ICONS } from './icons';
export { Money, useMoney } from './Money';
export { PersonAvatar } from './PersonAvatar';
export { PurseChromeContext, PurseScreen, PurseTab, type PurseChrome } from './PurseScreen';
export { WhoIsAboard } from './WhoIsAboard';
