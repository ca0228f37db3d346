export { CallSummarySheet as default } from '../../../features/consultant/call-summary-sheet';
