export { NoteSheet as default } from '../../../../features/care/note-sheet';
