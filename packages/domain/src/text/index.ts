export * from './app-name';
export * from './escape-html';
export * from './parse-json';
export * from './text-schemas';
