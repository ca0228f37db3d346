export * from './describe-entry';
export * from './entry-time';
export * from './entry-totals';
export * from './timeline';
export * from './timers';
