export * from './day-of-life';
export * from './doctor-advice';
export * from './guidance-sources';
export * from './intake-guidance';
export * from './latest-weight';
export * from './warning-signs';
