export { ThisWeekScreen as default } from '@/features/week/this-week-screen';
