export { PumpSessionSheet as default } from '../../../../features/pumping/pump-session-sheet';
