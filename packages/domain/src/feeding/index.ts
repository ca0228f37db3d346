export * from './feed-form';
export * from './feed-timer';
export * from './sides';
export * from './tandem';
