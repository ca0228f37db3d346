export * from './daily-rhythm';
export * from './describe-trend';
export type { TrendMetric, TrendPartId } from './trend-metrics';
export * from './trend-series';
