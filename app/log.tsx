export { LogSheet as default } from '@/features/week/log-sheet';
