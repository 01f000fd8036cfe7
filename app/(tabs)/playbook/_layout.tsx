export { PlaybookLayout as default } from '@/features/shell/playbook-layout';

export const unstable_settings = { anchor: 'index' };
