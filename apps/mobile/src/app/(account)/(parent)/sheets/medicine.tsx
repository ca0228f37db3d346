export { MedicineSheet as default } from '../../../../features/care/medicine-sheet';
