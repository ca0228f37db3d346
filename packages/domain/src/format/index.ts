export * from './formatter';
export * from './phrases';
