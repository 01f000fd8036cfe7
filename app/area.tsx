export { AreaSheet as default } from '@/features/playbook/area-sheet';
