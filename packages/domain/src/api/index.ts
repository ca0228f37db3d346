export * from './account-endpoints';
export * from './auth-endpoints';
export * from './endpoint';
export * from './socket-messages';
export * from './sync-endpoints';
