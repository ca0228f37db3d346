export * from './baby-form';
