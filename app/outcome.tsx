export { OutcomeSheet as default } from '@/features/entries/outcome-sheet';
