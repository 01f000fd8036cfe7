export { LogSheet as default } from '@/features/entries/log-sheet';
