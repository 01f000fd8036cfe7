export { OutcomeSheet as default } from '@/features/week/outcome-sheet';
