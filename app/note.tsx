export { ChangeNoteSheet as default } from '@/features/entries/change-note-sheet';
