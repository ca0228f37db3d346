export * from './bottle-form';
