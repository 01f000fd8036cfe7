export { WeekPlanScreen as default } from '@/features/plan/week-plan-screen';
