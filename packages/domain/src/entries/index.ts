export * from './describe-entry';
export * from './entry-time';
export * from './entry-totals';
