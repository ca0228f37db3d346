export * from './calendar';
export * from './durations';
export * from './local-date';
export * from './utc-offset';
