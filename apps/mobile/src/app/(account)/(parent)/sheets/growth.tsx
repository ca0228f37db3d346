export { GrowthSheet as default } from '../../../../features/growth/growth-sheet';
