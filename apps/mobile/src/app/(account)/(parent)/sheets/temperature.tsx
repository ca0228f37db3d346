export { TemperatureSheet as default } from '../../../../features/care/temperature-sheet';
