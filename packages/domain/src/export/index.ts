export * from './entries-csv';
export * from './summary';
export { renderSummaryText } from './summary-text';
