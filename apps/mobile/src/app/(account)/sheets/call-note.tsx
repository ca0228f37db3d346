export { CallNoteSheet as default } from '../../../features/consultant/call-note-sheet';
