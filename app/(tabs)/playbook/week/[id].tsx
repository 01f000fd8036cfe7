export { PastWeekScreen as default } from '@/features/playbook/past-week-screen';
