export { PlaybookScreen as default } from '@/features/playbook/playbook-screen';
