export { SolidsSheet as default } from '../../../../features/care/solids-sheet';
