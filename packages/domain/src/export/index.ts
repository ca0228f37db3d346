export * from './entries-csv';
