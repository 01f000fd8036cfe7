export { GoalScreen as default } from '@/features/settings/goal-screen';
