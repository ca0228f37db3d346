export { SummarySheet as default } from '../../../../features/helpline/summary-sheet';
