export * from './billing-endpoints';
export * from './describe-entitlement';
export * from './entitlement';
export * from './plan-offers';
export * from './plans';
