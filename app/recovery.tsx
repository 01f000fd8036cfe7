export { DamageScreen as default } from '@/features/shell/recovery-screen';
