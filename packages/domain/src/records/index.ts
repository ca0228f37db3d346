export * from './payloads';
export * from './primitives';
export * from './record';
export * from './record-changes';
export * from './validate-record';
