export * from './child-assignments';
export * from './import-changes';
export * from './import-result';
export * from './import-summary';
export * from './parse-import-files';
export * from './size-limit';
export * from './steps';
export * from './unpack-files';
