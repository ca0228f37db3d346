export * from './assessment';
export * from './growth-change';
export * from './growth-chart';
export * from './growth-form';
export * from './indicators';
export * from './measurements';
export { calculateGrowthZScore } from './z-score';
