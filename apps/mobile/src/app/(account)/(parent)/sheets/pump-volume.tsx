export { VolumeSheet as default } from '../../../../features/pumping/volume-sheet';
