export { AreaSheet as default } from '@/features/goal/area-sheet';
