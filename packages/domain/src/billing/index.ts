export * from './billing-endpoints';
export * from './entitlement';
export * from './plans';
