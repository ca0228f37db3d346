export * from './diaper-counts';
export * from './stool-colors';
export * from './streak';
