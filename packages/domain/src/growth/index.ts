export * from './assessment';
export * from './growth-change';
export * from './growth-chart';
export * from './growth-form';
export * from './indicators';
export * from './measurements';
/** @public For checks against WHO's own tables. The app calls `assessGrowthMeasurement`. */
export { calculateGrowthZScore } from './z-score';
