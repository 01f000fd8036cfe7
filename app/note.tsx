export { ChangeNoteSheet as default } from '@/features/week/change-note-sheet';
