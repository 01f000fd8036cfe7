export { AreaScreen as default } from '@/features/playbook/area-screen';
