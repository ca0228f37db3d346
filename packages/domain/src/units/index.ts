export * from './decimal-text';
export * from './field-schema';
export * from './limits';
export * from './quantity-input';
export * from './units';
export * from './weight-input';
