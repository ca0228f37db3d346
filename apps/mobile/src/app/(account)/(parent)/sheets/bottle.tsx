export { BottleSheet as default } from '../../../../features/bottles/bottle-sheet';
