export * from './entries-csv';
export * from './export-file-name';
export * from './split-into-chunks';
export * from './summary';
export * from './summary-html';
export { renderSummaryText } from './summary-text';
