export * from './call';
export * from './call-endpoints';
export * from './call-signals';
export * from './call-state';
export * from './describe-call';
