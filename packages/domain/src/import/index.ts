export * from './import-changes';
export * from './import-result';
export * from './import-summary';
export * from './parse-import-files';
export * from './size-limit';
export * from './unpack-files';
