export { BabySwitcherSheet as default } from '../../../../features/babies/baby-switcher';
