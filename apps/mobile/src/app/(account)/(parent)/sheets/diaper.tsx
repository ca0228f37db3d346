export { DiaperSheet as default } from '../../../../features/diapers/diaper-sheet';
