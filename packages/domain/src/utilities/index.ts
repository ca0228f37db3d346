export * from './memoize-function';
export * from './split-into-chunks';
export * from './sum-by';
