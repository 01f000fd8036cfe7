export { FillInScreen as default } from '@/features/week/fill-in-screen';
