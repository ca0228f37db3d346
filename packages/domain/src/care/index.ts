export * from './care-forms';
export * from './recent-entries';
export * from './sleep';
export * from './sleep-form';
export * from './temperature-input';
