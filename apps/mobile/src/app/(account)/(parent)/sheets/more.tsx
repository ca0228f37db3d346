export { MoreSheet as default } from '../../../../features/care/more-sheet';
