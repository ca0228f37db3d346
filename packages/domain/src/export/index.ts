export * from './entries-csv';
export * from './export-file-name';
export * from './summary';
export * from './summary-html';
export * from './summary-text';
